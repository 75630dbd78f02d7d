import { ClockTime, type TimeSlot, type Visibility } from '@tableside/core/api';
import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { Chips } from '../../../../components/Chip';
import { Dialog } from '../../../../components/Dialog';
import { Field, TextBox } from '../../../../components/Field';
import {
  dateOf,
  daysAfter,
  readTime,
  timeOf,
  WEEK,
  weekdayOf,
} from '../clock-texts';

interface Props {
  shown: Visibility;
  slots: TimeSlot[];
  /** A local time, or nothing to follow the clock. */
  onChange: (local: string | undefined) => void;
  onClose: () => void;
}

/** Slots repeat weekly, so the coming seven days show every menu that there is. */
export function PreviewTimeDialog({ shown, slots, onChange, onClose }: Props) {
  const [date, setDate] = useState(dateOf(shown.local));
  const [typed, setTyped] = useState(timeOf(shown.local));
  const [tried, setTried] = useState(false);
  const time = ClockTime.safeParse(readTime(typed));
  const dates = WEEK.map((_, days) => daysAfter(shown.today, days));

  function show(local: string | undefined) {
    onChange(local);
    onClose();
  }
  const apply = () =>
    time.success ? show(`${date}T${time.data}`) : setTried(true);

  return (
    <Dialog
      title="Preview time"
      onClose={onClose}
      actions={
        <>
          <Button look="outlined" label="Now" onPress={() => show(undefined)} />
          <Button label="Show this time" onPress={apply} />
        </>
      }
    >
      <Field label="Day">
        <Chips
          label="Day"
          options={dates.map((value) => ({
            value,
            label: value === shown.today ? 'Today' : weekdayOf(value),
          }))}
          selected={date}
          onPress={setDate}
        />
      </Field>
      <TextBox
        label="Time at the restaurant"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={apply}
        selectTextOnFocus
        error={tried ? time.error?.issues[0]?.message : undefined}
      />
      {slots.length > 0 && (
        <Chips
          label="When slots start"
          options={[
            ...new Map(slots.map(({ start, name }) => [start, name])),
          ].map(([start, name]) => ({
            value: start,
            label: `${name} ${start}`,
          }))}
          selected={time.data ?? ''}
          onPress={setTyped}
        />
      )}
    </Dialog>
  );
}
