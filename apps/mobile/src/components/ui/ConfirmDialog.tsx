import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

export interface ConfirmDialogProps {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'danger' | 'primary';
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** It is open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  confirmVariant = 'danger',
  isBusy = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  function cancelUnlessBusy() {
    if (!isBusy) onCancel();
  }

  return (
    <Dialog title={title} message={message} onClose={cancelUnlessBusy}>
      <ButtonRow>
        <Button label={cancelLabel} variant="secondary" disabled={isBusy} onPress={onCancel} />
        <Button label={confirmLabel} variant={confirmVariant} isBusy={isBusy} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
}
