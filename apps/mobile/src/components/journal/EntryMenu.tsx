import type { EntryWithPhotos } from '@starwend/core';
import { useState } from 'react';

import { DeleteEntryDialog } from './DeleteEntryDialog';
import { navigateToEntryEditor } from '../../lib/navigation';
import { useDateFormatters } from '../../providers/CalendarProvider';
import { MenuSheet } from '../ui/MenuSheet';

export interface EntryMenuProps {
  /** `null` closes the menu. The component stays mounted for the dialog that can follow it. */
  entry: EntryWithPhotos | null;
  onClose: () => void;
}

export function EntryMenu({ entry, onClose }: EntryMenuProps) {
  const { formatTimestamp } = useDateFormatters();
  const [entryToDelete, setEntryToDelete] = useState<EntryWithPhotos | null>(null);

  if (entryToDelete) {
    return (
      <DeleteEntryDialog
        entryId={entryToDelete.id}
        content={entryToDelete}
        onDeleted={() => setEntryToDelete(null)}
        onCancel={() => setEntryToDelete(null)}
      />
    );
  }
  if (!entry) return null;

  return (
    <MenuSheet
      title={formatTimestamp(entry.createdAt)}
      items={[
        {
          title: 'Edit entry',
          icon: 'pencil',
          onPress: () => navigateToEntryEditor(entry.checkpointId, entry.id),
        },
        {
          title: 'Delete entry',
          icon: 'trash',
          isDestructive: true,
          onPress: () => setEntryToDelete(entry),
        },
      ]}
      onClose={onClose}
    />
  );
}
