import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalPlannerAvailability, type PlannerKind } from '../../hooks/usePlanner';
import { useServices } from '../../providers/services';
import { Button } from '../ui/Button';
import { MessageState } from '../ui/MessageState';

export interface PlanFailureProps {
  planner: PlannerKind;
  onChangePlanner: () => void;
}

const TITLE = "Couldn't reach the planner.\nYour goal is unchanged.";

export function PlanFailure({ planner, onChangePlanner }: PlanFailureProps) {
  const { apiUrl } = useServices();
  const { data: isLocalAvailable } = useLocalPlannerAvailability();
  useAnnouncement(TITLE);

  return (
    <MessageState
      icon={planner === 'cloud' ? 'cloud-off' : 'circle-alert'}
      title={TITLE}
      message="You can space checkpoints evenly now and rename them as you go."
    >
      {isLocalAvailable && apiUrl !== null && (
        <Button label="Choose another planner" variant="link" onPress={onChangePlanner} />
      )}
    </MessageState>
  );
}
