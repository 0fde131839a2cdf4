import type { GoalDraft } from '../drafts';
import { CAREER_TEMPLATES } from './content/career';
import { CREATIVE_TEMPLATES } from './content/creative';
import { FITNESS_TEMPLATES } from './content/fitness';
import { HOME_TEMPLATES } from './content/home';
import { LEARNING_TEMPLATES } from './content/learning';
import { MONEY_TEMPLATES } from './content/money';

export const GOAL_TEMPLATES = [
  ...FITNESS_TEMPLATES,
  ...LEARNING_TEMPLATES,
  ...CREATIVE_TEMPLATES,
  ...CAREER_TEMPLATES,
  ...MONEY_TEMPLATES,
  ...HOME_TEMPLATES,
];

/** Returns whether the draft has a title or a destination that did not come from a template. */
export function hasCustomGoalText(draft: GoalDraft): boolean {
  const isCustom = (field: 'title' | 'destination') =>
    draft[field].trim() !== '' &&
    !GOAL_TEMPLATES.some((template) => template[field] === draft[field]);
  return isCustom('title') || isCustom('destination');
}
