import { StyleSheet, View } from 'react-native';

import type { FailureMessages } from './failure-messages';
import { Notice } from './Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { BackupTask } from '../../hooks/useBackupTask';
import { colors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconMessage } from '../ui/IconMessage';
import { Sheet } from '../ui/Sheet';

export interface FailureSheetProps {
  task: BackupTask;
  messages: FailureMessages;
  retryLabel?: string;
}

/** Renders nothing unless `task` has failed. */
export function FailureSheet({ task, messages, retryLabel = 'Try again' }: FailureSheetProps) {
  const { failure } = task;
  const { icon, title, message } = messages[failure?.reason ?? 'unknown'] ?? messages.unknown;
  useAnnouncement(failure ? title : undefined);
  if (!failure) return null;

  return (
    <Sheet
      label={title}
      onClose={task.dismissFailure}
      footer={
        <>
          <Button label={retryLabel} onPress={task.start} />
          <Button label="Close" variant="plain" size="compact" onPress={task.dismissFailure} />
        </>
      }
    >
      <View style={styles.header}>
        <IconMessage icon={icon} iconColor={colors.overdue} title={title} message={message} />
      </View>
      {failure.reason === 'invalidData' && (
        <Notice icon="circle-alert" color={colors.overdue} text={failure.detail} />
      )}
      <AppText variant="smallStrong" color={colors.success} align="center">
        Nothing on this phone has changed.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The sheet's scroll view would clip the icon's glow.
  header: { paddingTop: spacing.xl },
});
