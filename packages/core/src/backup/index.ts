export { createBackup } from './create-backup';
export { BackupError, type BackupErrorReason } from './errors';
export { MAX_MANIFEST_BYTE_COUNT, MAX_PHOTO_BYTE_COUNT } from './manifest';
export { openBackup, type OpenedBackup } from './open-backup';
export type { BackupProgress, BackupTaskOptions } from './progress';
export { restoreBackup } from './restore-backup';
export { countStoredData, type DataCounts } from './storage';
