import { colors } from '../../../theme';
import { ActionCard } from '../../ui/ActionCard';
import { Card } from '../../ui/Card';
import { RowContent } from '../../ui/RowContent';

export interface EmptyJournalCardProps {
  /** Omitted for a read-only journal. */
  onAddEntry?: () => void;
}

export function EmptyJournalCard({ onAddEntry }: EmptyJournalCardProps) {
  if (!onAddEntry) {
    return (
      <Card>
        <RowContent title="No entries here" icon="notebook-pen" iconColor={colors.textMuted} />
      </Card>
    );
  }

  return (
    <ActionCard
      title="Add a note or photos"
      subtitle="Only you can see them"
      icon="notebook-pen"
      trailingIcon="plus"
      onPress={onAddEntry}
    />
  );
}
