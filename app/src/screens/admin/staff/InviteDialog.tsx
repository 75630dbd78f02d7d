import { zodResolver } from '@hookform/resolvers/zod';
import { StaffInput } from '@tableside/core/api';
import { useController, useForm } from 'react-hook-form';
import { TextField } from '../../../components/form/fields';
import { FormDialog } from '../../../components/form/FormDialog';
import { useInvite } from '../../../services/staff';
import { RoleChoices } from './RoleChoices';

export function InviteDialog({ onClose }: { onClose: () => void }) {
  const invite = useInvite();
  const form = useForm({
    resolver: zodResolver(StaffInput),
    defaultValues: { email: '' },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'role',
  });
  return (
    <FormDialog
      title="Invite staff"
      saveLabel="Invite"
      form={form}
      onSave={(body) => invite.mutateAsync({ body })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        label="Email address"
        hint="They hold the role as soon as they sign in with this address."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RoleChoices
        kind="radio"
        chosen={[field.value]}
        error={fieldState.error && 'Choose a role.'}
        onPress={field.onChange}
      />
    </FormDialog>
  );
}
