import { requestCloudPlan, requestLocalPlan, type PlanRequest } from '@starwend/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '../providers/services';

const planFunctions = { local: requestLocalPlan, cloud: requestCloudPlan };

export type PlannerKind = keyof typeof planFunctions;

const plannerKeys = { localAvailability: ['planner', 'localAvailability'] as const };

export function useLocalPlannerAvailability() {
  const { localPlanner } = useServices();

  return useQuery({
    queryKey: plannerKeys.localAvailability,
    queryFn: () => localPlanner.isAvailable(),
    // The model can finish downloading, or be turned off, while the app runs.
    staleTime: 0,
  });
}

/** A mutation, because TanStack Query never repeats one by itself. Unmounting aborts it. */
export function usePlanMutation(request: PlanRequest) {
  const services = useServices();
  const controllerRef = useRef<AbortController>(null);
  const mutation = useMutation({
    mutationFn: ({ planner, signal }: { planner: PlannerKind; signal: AbortSignal }) =>
      planFunctions[planner](services, request, signal),
    meta: { errorMessage: null },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startPlan(planner: PlannerKind) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    mutation.mutate({ planner, signal: controllerRef.current.signal });
  }

  /** Aborts a running request, or drops its result. */
  function resetPlan() {
    controllerRef.current?.abort();
    mutation.reset();
  }

  return { mutation, startPlan, resetPlan };
}
