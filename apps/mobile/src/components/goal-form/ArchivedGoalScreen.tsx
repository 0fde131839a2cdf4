import { useCloseScreen } from '../../hooks/useCloseScreen';
import { Button } from '../ui/Button';
import { MessageState } from '../ui/MessageState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function ArchivedGoalScreen() {
  const closeScreen = useCloseScreen();

  return (
    <Screen>
      <ScreenHeader title="Edit goal" exit="close" />
      <MessageState
        icon="archive"
        title="This goal is archived"
        message="Restore it from its menu to make changes."
      >
        <Button label="Go back" variant="secondary" onPress={closeScreen} />
      </MessageState>
    </Screen>
  );
}
