import type { OpenedBackup } from '@starwend/core';

import { CountComparison } from './CountComparison';
import { restoreFailureMessages } from './failure-messages';
import { FailureSheet } from './FailureSheet';
import { Notice } from './Notice';
import { ProgressDialog } from './ProgressDialog';
import { useRestoreBackup } from '../../hooks/useBackup';
import { useDataCounts } from '../../hooks/useStoredData';
import { formatNumber } from '../../lib/formatters';
import { useDateFormatters } from '../../providers/CalendarProvider';
import { colors } from '../../theme';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SheetHeader } from '../ui/SheetHeader';

export interface RestoreConfirmationProps {
  backup: OpenedBackup;
  onClose: () => void;
}

const TITLE = 'Restore this backup?';

function describeDamagedPhotos(photoCount: number): string {
  return photoCount === 1
    ? '1 photo is missing or damaged. Its entry comes back with a placeholder.'
    : `${formatNumber(photoCount)} photos are missing or damaged. Their entries come back with placeholders.`;
}

/** Shows what `backup` holds and what it replaces, and restores it if the user agrees. */
export function RestoreConfirmation({ backup, onClose }: RestoreConfirmationProps) {
  const task = useRestoreBackup(backup);
  const storedCounts = useDataCounts().data;
  const { formatTimestamp } = useDateFormatters();
  const isPhoneEmpty = storedCounts?.goalCount === 0;

  if (task.failure) {
    return (
      <FailureSheet task={{ ...task, dismissFailure: onClose }} messages={restoreFailureMessages} />
    );
  }
  if (task.progress) {
    return <ProgressDialog title="Restoring" progress={task.progress} onCancel={task.cancel} />;
  }
  if (task.isRunning || task.hasSucceeded) return null;

  return (
    <Sheet
      label={TITLE}
      onClose={onClose}
      footer={
        <>
          <Button
            label={isPhoneEmpty ? 'Restore' : 'Replace and restore'}
            variant={isPhoneEmpty ? 'primary' : 'danger'}
            onPress={task.start}
          />
          <Button label="Cancel" variant="plain" size="compact" onPress={onClose} />
        </>
      }
    >
      <SheetHeader title={TITLE} subtitle={`Saved ${formatTimestamp(backup.manifest.createdAt)}`} />
      {!isPhoneEmpty && (
        <Notice
          icon="triangle-alert"
          color={colors.danger}
          text="It replaces every goal, entry and photo on this phone, and your preferences. This can't be undone."
        />
      )}
      {backup.damagedPhotoCount > 0 && (
        <Notice
          icon="image-off"
          color={colors.overdue}
          text={describeDamagedPhotos(backup.damagedPhotoCount)}
        />
      )}
      <CountComparison storedCounts={storedCounts} backupCounts={backup.counts} />
    </Sheet>
  );
}
