import { MessageState } from '../../ui/MessageState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function ArchivedJournalScreen() {
  return (
    <Screen>
      <ScreenHeader />
      <MessageState
        icon="archive"
        title="This goal is archived"
        message="Restore the goal to write in its journal again."
      />
    </Screen>
  );
}
