import { zodResolver } from '@hookform/resolvers/zod';
import { PositionInput } from '@tableside/core/api';
import { useController, useForm } from 'react-hook-form';
import { toggled } from '../../../components/Chip';
import { SwitchField } from '../../../components/form/fields';
import { FormDialog } from '../../../components/form/FormDialog';
import { useSetPosition } from '../../../services/staff';
import type { Person } from './people';
import { RoleChoices } from './RoleChoices';

export function PositionDialog({
  person,
  onClose,
}: {
  person: Person;
  onClose: () => void;
}) {
  const save = useSetPosition();
  const form = useForm({
    resolver: zodResolver(PositionInput),
    defaultValues: { roles: person.roles, active: person.active },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'roles',
  });
  return (
    <FormDialog
      title={person.name}
      form={form}
      onSave={(body) => save.mutateAsync({ params: person, body })}
      onClose={onClose}
    >
      <RoleChoices
        kind="checkbox"
        chosen={field.value}
        error={fieldState.error?.message}
        onPress={(role) => field.onChange(toggled(field.value, role))}
      />
      <SwitchField
        control={form.control}
        name="active"
        label="Active"
        hint="Switching this off signs them out of every device at once."
      />
    </FormDialog>
  );
}
