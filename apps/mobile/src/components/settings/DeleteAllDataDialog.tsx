import type { DataCounts } from '@starwend/core';

import { useDeleteAllData } from '../../hooks/useDeleteAllData';
import { useDataCounts } from '../../hooks/useStoredData';
import { formatCount } from '../../lib/formatters';
import { navigateHome } from '../../lib/navigation';
import { showToast } from '../../lib/toast-store';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export interface DeleteAllDataDialogProps {
  onClose: () => void;
}

function formatLosses({ goalCount, entryCount, photoCount }: DataCounts): string {
  return [
    goalCount > 0 && formatCount(goalCount, 'goal'),
    entryCount > 0 && formatCount(entryCount, 'journal entry', 'journal entries'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
    'your reminders and your settings',
  ]
    .filter(Boolean)
    .join(', ');
}

export function DeleteAllDataDialog({ onClose }: DeleteAllDataDialogProps) {
  const deleteAllData = useDeleteAllData();
  const { data: counts } = useDataCounts();
  const losses = counts ? formatLosses(counts) : 'your goals, journal, photos and settings';

  function confirmDeletion() {
    deleteAllData.mutate(undefined, {
      onSuccess() {
        navigateHome();
        showToast({ message: 'All data erased' });
      },
      onError: onClose,
    });
  }

  return (
    <ConfirmDialog
      title="Erase all data?"
      message={`This erases ${losses} from Starwend. It can't be undone. Backups you've saved are kept.`}
      confirmLabel="Erase"
      isBusy={deleteAllData.isPending || deleteAllData.isSuccess}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
