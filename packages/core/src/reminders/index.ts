export { computeCheckpointReminders } from './checkpoint-reminders';
export * from './goal-reminders';
export * from './reconciliation';
export { findGoalIdOfCheckpoint } from './storage';
export * from './time-of-day';
