import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme';
import { ActionCard } from '../ui/ActionCard';

export interface RetryCardProps {
  title: string;
  onRetry: () => void;
}

/** The error state of a read whose surroundings are still usable. */
export function RetryCard({ title, onRetry }: RetryCardProps) {
  useAnnouncement(title);

  return (
    <ActionCard
      title={title}
      subtitle="Tap to try again"
      icon="circle-alert"
      iconColor={colors.overdue}
      trailingIcon="rotate-cw"
      onPress={onRetry}
    />
  );
}
