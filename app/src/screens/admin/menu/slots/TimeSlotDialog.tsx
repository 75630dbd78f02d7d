import { zodResolver } from '@hookform/resolvers/zod';
import { TimeSlotInput, type TimeSlot } from '@tableside/core/api';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { TextField } from '../../../../components/form/fields';
import { FormDialog } from '../../../../components/form/FormDialog';
import {
  useAddTimeSlot,
  useEditTimeSlot,
} from '../../../../services/menu-editor';
import { ChipsField } from '../ChipsField';
import { dayName, readTime, WEEK } from '../clock-texts';
import { useGuardedEdit } from '../edit-conflicts';
import { formLayout } from '../form-layout';
import { WeekChart } from './WeekChart';

const TypedSlot = z
  .object({
    name: z.string(),
    days: z.array(z.number()),
    start: z.string().transform(readTime),
    end: z.string().transform(readTime),
  })
  .pipe(TimeSlotInput);

const DAYS = WEEK.map((day) => ({ value: day, label: dayName(day) }));

interface Props {
  /** The slot to edit. */
  slot?: TimeSlot;
  copyOf?: TimeSlot;
  onAdded?: (slot: TimeSlot) => void;
  onClose: () => void;
}

export function TimeSlotDialog({ slot, copyOf, onAdded, onClose }: Props) {
  const [opened] = useState(() => {
    const { days = WEEK, start = '', end = '' } = slot ?? copyOf ?? {};
    return {
      name: slot?.name ?? (copyOf ? `${copyOf.name} (copy)` : ''),
      days,
      start,
      end,
    };
  });
  const form = useForm({
    resolver: zodResolver(TypedSlot),
    defaultValues: opened,
  });
  const { control } = form;
  const hours = TypedSlot.safeParse({
    ...useWatch({ control }),
    name: 'Any',
  }).data;
  const add = useAddTimeSlot();
  const edit = useEditTimeSlot();
  const guarded = useGuardedEdit('this time slot');

  const save = (body: TimeSlotInput) =>
    slot
      ? guarded(opened, (was) =>
          edit.mutateAsync({ params: { id: slot.id }, body: { ...body, was } }),
        )
      : add.mutateAsync({ body }).then(onAdded);

  return (
    <FormDialog
      title={slot ? 'Edit time slot' : 'New time slot'}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Slot name"
        placeholder="Such as Breakfast"
      />
      <View style={formLayout.line}>
        <TextField
          control={control}
          name="start"
          label="From"
          placeholder="07:00"
          style={formLayout.narrowField}
        />
        <TextField
          control={control}
          name="end"
          label="Until"
          placeholder="11:00"
          style={formLayout.narrowField}
        />
      </View>
      <ChipsField
        control={control}
        name="days"
        label="Days"
        options={DAYS}
        hint="A slot that runs past midnight belongs to the day on which it starts."
      />
      <WeekChart hours={hours} />
    </FormDialog>
  );
}
