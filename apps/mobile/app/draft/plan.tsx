import { buildPlanRequest, getPlanningRange, hasValidDates } from '@starwend/core';

import { ActiveDraftProvider } from '../../src/components/goal-form/ActiveDraftProvider';
import { PlanAssist } from '../../src/components/planner/PlanAssist';
import { Button } from '../../src/components/ui/Button';
import { MessageState } from '../../src/components/ui/MessageState';
import { Screen } from '../../src/components/ui/Screen';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { useDraft } from '../../src/hooks/useDraft';
import { useDeviceCalendar } from '../../src/providers/CalendarProvider';

function DraftPlanAssist() {
  const { languageTag, today } = useDeviceCalendar();
  const closeScreen = useCloseScreen();
  const request = useDraft((draft) =>
    hasValidDates(draft)
      ? buildPlanRequest({ ...draft, ...getPlanningRange(draft, today) }, languageTag)
      : undefined,
  );
  if (request) return <PlanAssist request={request} />;

  // The form validates before it opens this screen, but a link does not.
  return (
    <Screen>
      <MessageState
        icon="pencil"
        title="Describe your goal first"
        message="Check its title, destination and dates, then ask for a plan."
      >
        <Button label="Back to your goal" onPress={closeScreen} />
      </MessageState>
    </Screen>
  );
}

export default function PlanAssistScreen() {
  return (
    <ActiveDraftProvider>
      <DraftPlanAssist />
    </ActiveDraftProvider>
  );
}
