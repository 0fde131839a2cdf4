import { findGoalIdOfCheckpoint, type Services } from '@starwend/core';
import { useEffect } from 'react';

import { navigateHome, navigateToGoal } from '../lib/navigation';
import { useServices } from '../providers/services';

async function openCheckpoint(services: Services, checkpointId: string): Promise<void> {
  const goalId = await findGoalIdOfCheckpoint(services, checkpointId);
  if (goalId) navigateToGoal(goalId, checkpointId);
  else navigateHome();
}

/** Opens the checkpoint of a tapped reminder, or the home screen. Mount it with the navigator. */
export function useReminderTaps(): void {
  const services = useServices();

  useEffect(
    () =>
      services.notifier.subscribeToTaps((checkpointId) => {
        if (checkpointId) openCheckpoint(services, checkpointId).catch(navigateHome);
        else navigateHome();
      }),
    [services],
  );
}
