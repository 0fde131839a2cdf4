import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { useDeleteAllData } from '../../hooks/useDeleteAllData';
import { navigateHome } from '../../lib/navigation';
import { showToast } from '../../lib/toast-store';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';

export function DeleteAllDataRow() {
  const deleteAllData = useDeleteAllData();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    deleteAllData.mutate(undefined, {
      onSuccess() {
        navigateHome();
        showToast({ message: 'All data erased' });
      },
      onError: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <ListRow
        title="Erase all data"
        icon={Trash2}
        trailingIcon={null}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Erase all data?"
          message="Every goal, journal entry, photo stamp, reminder and setting in Starwend will be erased. This can't be undone. Backups you've saved elsewhere are kept."
          confirmLabel="Erase"
          isBusy={deleteAllData.isPending || deleteAllData.isSuccess}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
