import { summarizeEntry } from './entry-summary';
import { useEntryDrafts } from '../../hooks/useJournal';
import { navigateToEntryEditor } from '../../lib/navigation';
import { colors } from '../../theme';
import { ActionCard } from '../ui/ActionCard';

export interface DraftCardsProps {
  /** Without it, the drafts of every checkpoint are shown. */
  checkpointId?: string;
}

const SUMMARY_LENGTH = 25;

/** Leads back to the drafts that were open when the app was killed. */
export function DraftCards({ checkpointId }: DraftCardsProps) {
  const { data: drafts = [] } = useEntryDrafts();

  return drafts
    .filter((draft) => checkpointId === undefined || draft.checkpointId === checkpointId)
    .map((draft) => (
      <ActionCard
        key={draft.id}
        title="Continue your draft"
        subtitle={summarizeEntry(draft, SUMMARY_LENGTH)}
        icon="pencil-line"
        iconColor={colors.info}
        onPress={() => navigateToEntryEditor(draft.checkpointId, draft.entryId ?? undefined)}
      />
    ));
}
