import { listGoals, type Goal } from '@starwend/core';
import { screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates, pressButton, renderApp } from './render-app';
import type { TestServices, TestServicesOptions } from './test-services';
import { completionTiming } from '../../src/lib/completion-timing';

/** Stores `goal` as the only goal and launches the app on its screen. */
export function renderGoalDetail(goal: Goal, options?: TestServicesOptions): Promise<TestServices> {
  return renderApp({ url: `/goals/${goal.id}`, goals: [goal], ...options });
}

export async function getStoredGoal(services: TestServices): Promise<Goal | undefined> {
  return (await listGoals(services))[0];
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export async function startCompletion(rowName: RegExp): Promise<void> {
  await pressButton(rowName);
  await pressButton('Illuminate');
}

export async function finishAnimation(): Promise<void> {
  await advanceTime(completionTiming.endMs);
  await flushUpdates();
}
