import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useLeaveWarning } from '../../platform/leave-warning';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Notice } from '../Notice';
import { DiscardDialog } from './DiscardDialog';
import { useSubmit } from './use-submit';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The dialog closes when this succeeds. */
  onSave: (values: Output) => unknown;
  onClose: () => void;
  saveLabel?: string;
  /** Further buttons, such as Delete. */
  actions?: ReactNode;
  children: ReactNode;
}

export function FormDialog<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  onClose,
  saveLabel = 'Save',
  actions,
  children,
}: Props<Values, Output>) {
  const [asking, setAsking] = useState(false);
  const { isDirty } = form.formState;
  useLeaveWarning(isDirty);
  const { submit, busy, failure } = useSubmit(form, async (values) => {
    await onSave(values);
    onClose();
  });
  const close = () => (isDirty ? setAsking(true) : onClose());

  return (
    <Dialog
      title={title}
      onClose={close}
      actions={
        <>
          {!!failure && (
            <Notice kind="error" title={failure} style={{ width: '100%' }} />
          )}
          {actions}
          <Button look="outlined" label="Cancel" onPress={close} />
          <Button label={saveLabel} busy={busy} onPress={submit} />
        </>
      }
    >
      {children}
      {asking && (
        <DiscardDialog onDiscard={onClose} onClose={() => setAsking(false)} />
      )}
    </Dialog>
  );
}
