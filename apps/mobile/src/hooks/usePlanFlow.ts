import type { PlanRequest } from '@starwend/core';
import { useState } from 'react';

import { usePlanMutation, type PlannerKind } from './usePlanner';
import { showToast } from '../lib/toast-store';
import { useServices } from '../providers/services';

/** The steps from choosing a planner to its result. A cloud request always waits for Send. */
export function usePlanFlow(request: PlanRequest) {
  const { networkStatus } = useServices();
  const { mutation, startPlan, resetPlan } = usePlanMutation(request);
  const [planner, setPlanner] = useState<PlannerKind>('cloud');
  const [cloudStep, setCloudStep] = useState<'offline' | 'confirmation' | null>(null);

  async function prepareCloudRequest() {
    const isOnline = await networkStatus.isOnline();
    // A second failure leaves the screen as it is, which would look like an ignored tap.
    if (!isOnline && cloudStep === 'offline') {
      showToast({ message: "You're still offline.", variant: 'error' });
    }
    setCloudStep(isOnline ? 'confirmation' : 'offline');
  }

  return {
    planner,
    status: cloudStep === 'offline' ? ('error' as const) : mutation.status,
    items: mutation.data ?? [],
    isCloudSheetOpen: cloudStep === 'confirmation',
    choosePlanner: (nextPlanner: PlannerKind) => {
      setPlanner(nextPlanner);
      if (nextPlanner === 'local') startPlan('local');
      else void prepareCloudRequest();
    },
    closeCloudSheet: () => setCloudStep(null),
    sendCloudRequest: () => {
      setCloudStep(null);
      startPlan('cloud');
    },
    resetFlow: () => {
      setCloudStep(null);
      resetPlan();
    },
  };
}
