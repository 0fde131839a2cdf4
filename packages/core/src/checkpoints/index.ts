export * from './completion';
export { renameCheckpoint, setCheckpointDueDate } from './editing';
export * from './reschedule';
export * from './tones';
