import type { FileStore } from '../device';
import { isDiskFull } from '../disk-space';

export type BackupErrorReason =
  | 'cancelled'
  | 'damagedZip'
  | 'insufficientSpace'
  | 'invalidData'
  | 'newerVersion'
  | 'notBackup'
  | 'tooLarge'
  | 'unsupportedZip';

/** A failure that has its own message for the user. */
export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

export function assertByteCountWithin(name: string, byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new BackupError(
      'tooLarge',
      `byteCount of ${name} (${byteCount}) is above the limit (${maxByteCount})`,
    );
  }
}

export async function assertFreeSpace(
  fileStore: FileStore,
  requiredByteCount: number,
): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new BackupError(
      'insufficientSpace',
      `freeByteCount (${freeByteCount}) is below requiredByteCount (${requiredByteCount})`,
    );
  }
}

/** Returns the error to report for a failed write. Call it before deleting the partial files. */
export async function explainWriteFailure(fileStore: FileStore, error: unknown): Promise<unknown> {
  if (error instanceof BackupError || !(await isDiskFull(fileStore))) return error;
  return new BackupError('insufficientSpace', 'A write failed on a full disk', { cause: error });
}
