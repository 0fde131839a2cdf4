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

function formatCounts({ goalCount, entryCount, photoCount }: DataCounts): string {
  const entries = formatCount(entryCount, 'journal entry', 'journal entries');
  return `${formatCount(goalCount, 'goal')}, ${entries} and ${formatCount(photoCount, 'photo')}`;
}

export function DeleteAllDataDialog({ onClose }: DeleteAllDataDialogProps) {
  const deleteAllData = useDeleteAllData();
  const { data: counts } = useDataCounts();
  const subject = counts ? formatCounts(counts) : 'your goals, journal entries and photos';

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
      message={`This erases ${subject} from Starwend, along with every reminder and setting. It can't be undone. Backups you've saved are kept.`}
      confirmLabel="Erase"
      isBusy={deleteAllData.isPending || deleteAllData.isSuccess}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
