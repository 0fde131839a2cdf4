import { addCalendarDays, countDaysBetween } from '../dates.js';
import { ApiError } from '../errors.js';
import type { Planner, PlanStep } from './planner.js';
import {
  MAX_CHECKPOINT_COUNT,
  MAX_TITLE_LENGTH,
  type PlanRequest,
  type PlanResponse,
} from './schemas.js';

// Shorter than the app's 30 s timeout, so that the app receives the error response.
const PLANNER_TIMEOUT_MS = 25_000;

function normalizeTitle(title: string): string {
  const codePoints = Array.from(title.replace(/\s+/g, ' '));
  return codePoints.slice(0, MAX_TITLE_LENGTH).join('').trim();
}

function buildCheckpoints(steps: PlanStep[], { startDate, targetDate }: PlanRequest) {
  const spanDays = countDaysBetween(startDate, targetDate);
  return steps
    .slice(0, MAX_CHECKPOINT_COUNT)
    .sort((first, second) => first.dayOffset - second.dayOffset)
    .map(({ title, dayOffset }) => ({
      title: normalizeTitle(title),
      dueDate: addCalendarDays(startDate, Math.min(Math.max(dayOffset, 0), spanDays)),
    }));
}

export async function createPlan(
  planner: Planner,
  request: PlanRequest,
  disconnectSignal: AbortSignal,
): Promise<PlanResponse> {
  const timeoutController = new AbortController();
  const timer = setTimeout(() => {
    timeoutController.abort();
  }, PLANNER_TIMEOUT_MS);

  try {
    const signal = AbortSignal.any([disconnectSignal, timeoutController.signal]);
    const steps = await planner.proposeSteps(request, signal);
    return { checkpoints: buildCheckpoints(steps, request) };
  } catch (error) {
    throw timeoutController.signal.aborted ? new ApiError('upstream_timeout') : error;
  } finally {
    clearTimeout(timer);
  }
}
