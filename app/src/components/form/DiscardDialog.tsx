import { ConfirmDialog } from '../ConfirmDialog';

export function DiscardDialog({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you have typed is not saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
