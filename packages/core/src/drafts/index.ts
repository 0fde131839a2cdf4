export { copyGoalToDraft, createBlankDraft, createEditDraft, isPlaceholderTitle } from './creation';
export { hasDraftChanges, type DraftContext, type GoalDraft } from './draft';
export * from './edits';
export { generateCheckpointDates } from './generator';
export { parseCheckpointList, type ListItem } from './list-parser';
export * from './list-review';
export * from './merge';
export {
  applyPlan,
  countReplacedCustomTitles,
  countRhythmCheckpoints,
  findRhythmWithinLimit,
  generateDraftCheckpoints,
  getKeptCheckpoints,
  getPlanningRange,
  getReplacementCapacity,
  isRhythmWithinLimit,
} from './replacement';
export * from './rescale';
export * from './storage';
export * from './validation';
