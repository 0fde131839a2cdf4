import Archive from 'lucide-react-native/icons/archive';

import { MessageState } from '../ui/MessageState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function ArchivedGoalScreen() {
  return (
    <Screen>
      <ScreenHeader title="Edit goal" exit="close" />
      <MessageState
        icon={Archive}
        title="This goal is archived"
        message="Restore it from its menu to make changes."
      />
    </Screen>
  );
}
