import { StyleSheet, View } from 'react-native';

import { backupFailureMessages } from './failure-messages';
import { FailureSheet } from './FailureSheet';
import { ProgressDialog } from './ProgressDialog';
import { StoredCounts } from './StoredCounts';
import { useCreateBackup } from '../../hooks/useBackup';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';

export function BackupCard() {
  const task = useCreateBackup();

  return (
    <>
      <ListGroup footnote="One zip file, readable without the app or a password. Keep it somewhere private, off this phone.">
        <View style={styles.content}>
          <StoredCounts />
          <Button
            label="Back up now"
            icon="folder-down"
            isBusy={task.isRunning}
            onPress={task.start}
          />
        </View>
      </ListGroup>
      {task.progress && (
        <ProgressDialog title="Backing up" progress={task.progress} onCancel={task.cancel} />
      )}
      <FailureSheet task={task} messages={backupFailureMessages} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
});
