import { widths } from '@tableside/design';
import { useMutation } from '@tanstack/react-query';
import { useTexts } from '../locales/texts';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { FailureNotice } from './FailureNotice';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The dialog closes when this succeeds, and shows the error when it does not. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog(props: Props) {
  const { t } = useTexts();
  const confirm = useMutation({
    mutationFn: async () => props.onConfirm(),
    onSuccess: props.onClose,
  });
  return (
    <Dialog
      title={props.title}
      onClose={props.onClose}
      maxWidth={widths.form}
      actions={
        <>
          <Button
            look="outlined"
            label={props.cancelLabel ?? t('common.cancel')}
            onPress={props.onClose}
          />
          <Button
            look={props.destructive ? 'danger' : 'filled'}
            label={props.confirmLabel}
            busy={confirm.isPending}
            onPress={confirm.mutate}
          />
        </>
      }
    >
      <Text>{props.message}</Text>
      <FailureNotice error={confirm.error} />
    </Dialog>
  );
}
