import { Button } from './Button';
import { MessageState } from './MessageState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme';

export interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Everything you saved is still on your phone.',
  onRetry,
}: ErrorStateProps) {
  useAnnouncement(title);

  return (
    <MessageState icon="circle-alert" iconColor={colors.overdue} title={title} message={message}>
      <Button label="Try again" onPress={onRetry} />
    </MessageState>
  );
}
