import type { CalendarDate } from '../dates';
import { createRangeFields } from '../drafts/creation';
import {
  createDraftCheckpoint,
  setCheckpoints,
  type DraftContext,
  type GoalDraft,
} from '../drafts/draft';
import { addRhythmSteps } from '../drafts/generator';
import type { Goal, Rhythm } from '../goals';

export const TEMPLATE_CATEGORIES = [
  'fitness',
  'learning',
  'creative',
  'career',
  'money',
  'home',
] as const;

export type TemplateCategory = (typeof TEMPLATE_CATEGORIES)[number];

export interface GoalTemplate extends Rhythm, Pick<Goal, 'title' | 'destination'> {
  id: string;
  category: TemplateCategory;
  /** One for each step of the rhythm, so their count sets the plan's length. */
  checkpointTitles: string[];
}

/** Returns the template's range and checkpoints for a plan that starts on `startDate`. */
export function scheduleTemplate(template: GoalTemplate, startDate: CalendarDate) {
  return {
    startDate,
    targetDate: addRhythmSteps(startDate, template, template.checkpointTitles.length),
    checkpoints: template.checkpointTitles.map((title, index) => ({
      title,
      dueDate: addRhythmSteps(startDate, template, index + 1),
    })),
  };
}

/** Fills the draft of a new goal from today. Its color and reminder setting are kept. */
export function applyTemplate(
  draft: GoalDraft,
  template: GoalTemplate,
  context: DraftContext,
): GoalDraft {
  const { title, destination, rhythmUnit, rhythmInterval } = template;
  const schedule = scheduleTemplate(template, context.today);

  return setCheckpoints(
    { ...draft, ...createRangeFields(schedule), title, destination, rhythmUnit, rhythmInterval },
    schedule.checkpoints.map((checkpoint) =>
      createDraftCheckpoint({ ...checkpoint, source: 'generated', hasCustomTitle: false }, context),
    ),
  );
}
