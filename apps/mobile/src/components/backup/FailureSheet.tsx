import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { FailureMessages } from './failure-messages';
import { Notice } from './Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { BackupTask } from '../../hooks/useBackupTask';
import { colors } from '../../theme';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SheetHeader } from '../ui/SheetHeader';

export interface FailureSheetProps {
  task: BackupTask;
  messages: FailureMessages;
  retryLabel?: string;
}

/** Renders nothing unless `task` has failed. */
export function FailureSheet({ task, messages, retryLabel = 'Try again' }: FailureSheetProps) {
  const failure = task.failureReason && (messages[task.failureReason] ?? messages.unknown);
  useAnnouncement(failure?.title);
  if (!failure) return null;

  return (
    <Sheet
      label={failure.title}
      onClose={task.dismissFailure}
      footer={
        <>
          <Button label={retryLabel} onPress={task.start} />
          <Button label="Close" variant="plain" size="compact" onPress={task.dismissFailure} />
        </>
      }
    >
      <SheetHeader title={failure.title} subtitle={failure.message} />
      <Notice icon={ShieldCheck} color={colors.success} text="Nothing on this phone has changed." />
    </Sheet>
  );
}
