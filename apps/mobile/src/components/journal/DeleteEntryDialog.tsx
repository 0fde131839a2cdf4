import type { EntryContent } from '@starwend/core';

import { useDeleteEntry } from '../../hooks/useJournal';
import { announceMessage } from '../../lib/announce';
import { formatCount } from '../../lib/formatters';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export interface DeleteEntryDialogProps {
  entryId: string;
  content: EntryContent;
  onDeleted: () => void;
  onCancel: () => void;
}

function describeContent({ text, photoPaths }: EntryContent): string {
  if (photoPaths.length === 0) return 'note';
  const photos = formatCount(photoPaths.length, 'photo');
  return text === '' ? photos : `note and ${photos}`;
}

export function DeleteEntryDialog({
  entryId,
  content,
  onDeleted,
  onCancel,
}: DeleteEntryDialogProps) {
  const deletion = useDeleteEntry();

  function handleSuccess() {
    announceMessage('Entry deleted');
    onDeleted();
  }

  return (
    <ConfirmDialog
      title="Delete this entry?"
      message={`Its ${describeContent(content)} will be deleted from Starwend. This can't be undone.`}
      confirmLabel="Delete"
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate(entryId, { onSuccess: handleSuccess })}
      onCancel={onCancel}
    />
  );
}
