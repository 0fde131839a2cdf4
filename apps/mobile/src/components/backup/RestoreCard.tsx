import { StyleSheet } from 'react-native';

import { restoreFailureMessages } from './failure-messages';
import { FailureSheet } from './FailureSheet';
import { ProgressDialog } from './ProgressDialog';
import { RestoreConfirmation } from './RestoreConfirmation';
import { useOpenBackup } from '../../hooks/useBackup';
import { colors, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { RowContent } from '../ui/RowContent';

export interface RestoreCardProps {
  isPrimary: boolean;
}

export function RestoreCard({ isPrimary }: RestoreCardProps) {
  const { task, backup, closeBackup } = useOpenBackup();

  return (
    <Card style={styles.card}>
      <RowContent
        icon="archive-restore"
        iconColor={colors.info}
        title="Restore from a backup"
        titleVariant="heading"
        subtitle="You'll see what it holds first."
      />
      <Button
        label="Choose a backup"
        variant={isPrimary ? 'primary' : 'secondary'}
        icon="folder-open"
        isBusy={task.isRunning}
        onPress={task.start}
        style={styles.button}
      />
      {task.progress && (
        <ProgressDialog
          title="Checking the backup"
          progress={task.progress}
          onCancel={task.cancel}
        />
      )}
      <FailureSheet task={task} messages={restoreFailureMessages} retryLabel="Choose a file" />
      {backup && <RestoreConfirmation backup={backup} onClose={closeBackup} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  button: { margin: spacing.lg, marginTop: spacing.sm },
});
