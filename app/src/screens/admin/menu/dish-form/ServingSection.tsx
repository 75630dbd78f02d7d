import { space } from '@tableside/design';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { toggled } from '../../../../components/Chip';
import { ChoiceRow } from '../../../../components/ChoiceRow';
import { Field } from '../../../../components/Field';
import { SwitchField } from '../../../../components/form/fields';
import { hoursText } from '../clock-texts';
import { formLayout } from '../form-layout';
import { Section } from '../Section';
import { TimeSlotDialog } from '../slots/TimeSlotDialog';
import { useDishForm } from './dish-form-context';

export function ServingSection() {
  const { control, menu } = useDishForm();
  const { value, onChange } = useController({
    control,
    name: 'timeSlotIds',
  }).field;
  const [adding, setAdding] = useState(false);
  const limited = menu.timeSlots.some(({ id }) => value.includes(id));

  return (
    <Section title="When it is served">
      <SwitchField control={control} name="available" label="Available" />
      <Field
        label="Time slots"
        hint={
          limited
            ? 'Guests see it only in the ticked slots.'
            : 'With none ticked, it is served all day.'
        }
      >
        <View role="group" aria-label="Time slots" style={{ gap: space.xs }}>
          {menu.timeSlots.map((slot) => (
            <ChoiceRow
              key={slot.id}
              kind="checkbox"
              label={slot.name}
              detail={hoursText(slot)}
              checked={value.includes(slot.id)}
              onPress={() => onChange(toggled(value, slot.id))}
            />
          ))}
        </View>
      </Field>
      <Button
        look="plain"
        icon={Plus}
        label="New time slot"
        onPress={() => setAdding(true)}
        style={formLayout.hug}
      />
      {adding && (
        <TimeSlotDialog
          onAdded={({ id }) => onChange([...value, id])}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
