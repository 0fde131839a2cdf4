export { copyGoalToDraft, createBlankDraft, createEditDraft } from './creation';
export { hasDraftChanges, type DraftContext, type GoalDraft } from './draft';
export * from './edits';
export { generateCheckpointDates } from './generator';
export * from './history';
export { parseCheckpointList, type ListItem } from './list-parser';
export * from './list-review';
export {
  applyPlan,
  countReplacedCustomTitles,
  countRhythmCheckpoints,
  findRhythmWithinLimit,
  generateDraftCheckpoints,
  getKeptCheckpoints,
  getReplacementCapacity,
  isRhythmWithinLimit,
} from './replacement';
export * from './rescale';
export * from './storage';
export * from './validation';
