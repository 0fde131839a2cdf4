import { useOpenSystemSettings } from '../../../hooks/useSystemSettings';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

export interface PhotoAccessDialogProps {
  onClose: () => void;
}

export function PhotoAccessDialog({ onClose }: PhotoAccessDialogProps) {
  const openSettings = useOpenSystemSettings();

  return (
    <ConfirmDialog
      title="Photo access is off"
      message="To add photo stamps, let Starwend use your photos in your phone's settings. Your note will be waiting here."
      confirmLabel="Open settings"
      confirmVariant="primary"
      cancelLabel="Not now"
      onConfirm={() => {
        openSettings.mutate();
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
