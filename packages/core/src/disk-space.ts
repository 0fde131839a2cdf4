import type { FileStore } from './device';

/** The picker's full-size copy of one photo can need this much. */
const MIN_FREE_BYTE_COUNT = 50_000_000;

/** Tells whether space explains a failed write: the platforms share no error code for that. */
export async function isDiskFull(fileStore: FileStore): Promise<boolean> {
  return (await fileStore.getFreeByteCount()) < MIN_FREE_BYTE_COUNT;
}
