import type { TimeSlot } from '@tableside/core/api';
import { space } from '@tableside/design';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { ConfirmDialog } from '../../../../components/ConfirmDialog';
import { layout } from '../../../../components/layout';
import { Empty } from '../../../../components/States';
import { Text } from '../../../../components/Text';
import {
  useDeleteTimeSlot,
  type EditableMenu,
} from '../../../../services/menu-editor';
import { dishCount } from '../../../counted';
import { hoursText } from '../clock-texts';
import { RecordButtons, type RecordAction } from '../RecordButtons';
import { TabScroll } from '../TabScroll';
import { TimeSlotDialog } from './TimeSlotDialog';
import { WeekChart } from './WeekChart';

type Open = { action: 'add' } | { action: RecordAction; slot: TimeSlot };

export function TimeSlotsTab({ menu }: { menu: EditableMenu }) {
  const [open, setOpen] = useState<Open>();
  const remove = useDeleteTimeSlot();
  const close = () => setOpen(undefined);
  const usedBy = ({ id }: TimeSlot) =>
    menu.dishes.filter((dish) => dish.timeSlotIds.includes(id)).length;
  const add = (
    <Button
      look="outlined"
      icon={Plus}
      label="Add time slot"
      onPress={() => setOpen({ action: 'add' })}
    />
  );

  return (
    <TabScroll
      hint={
        menu.timeSlots.length > 0 &&
        `Times are the restaurant’s own (${menu.restaurant.timeZone}).`
      }
      actions={add}
    >
      {menu.timeSlots.length === 0 && (
        <Empty
          icon={Clock}
          title="Every dish is served all day"
          message="Add a slot such as Breakfast, then tick it on the dishes that belong to it."
        >
          {add}
        </Empty>
      )}
      <View style={styles.cards}>
        {menu.timeSlots.map((slot) => (
          <Card key={slot.id} style={styles.card}>
            <View style={layout.wrap}>
              <Text variant="name" heading={2} style={styles.name}>
                {slot.name}
              </Text>
              <RecordButtons
                name={slot.name}
                onPress={(action) => setOpen({ action, slot })}
              />
            </View>
            <Text variant="secondary">
              {hoursText(slot)} · {dishCount(usedBy(slot))}
            </Text>
            <WeekChart hours={slot} />
          </Card>
        ))}
      </View>
      {open?.action === 'add' && <TimeSlotDialog onClose={close} />}
      {open?.action === 'edit' && (
        <TimeSlotDialog slot={open.slot} onClose={close} />
      )}
      {open?.action === 'copy' && (
        <TimeSlotDialog copyOf={open.slot} onClose={close} />
      )}
      {open?.action === 'delete' && (
        <ConfirmDialog
          title={`Delete ${open.slot.name}?`}
          message="A slot can be deleted only when no dish uses it, so that none becomes all-day unnoticed."
          confirmLabel="Delete time slot"
          destructive
          onConfirm={() => remove.mutateAsync({ params: { id: open.slot.id } })}
          onClose={close}
        />
      )}
    </TabScroll>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 320, paddingTop: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
