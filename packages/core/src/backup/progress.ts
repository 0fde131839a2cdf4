import { BackupError } from './errors';

/** `reading` and `writing` cover the goals and the journal, before and after the photos. */
export type BackupProgress =
  { step: 'reading' | 'writing' } | { step: 'photos'; index: number; totalCount: number };

export interface BackupTaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: BackupProgress) => void;
}

const TIME_SLICE_MS = 40;
const CHUNK_BYTE_COUNT = 64 * 1024;

let timeSliceStartMs = 0;

/** Lets touches and rendering run once a time slice is used up. Throws if the task is cancelled. */
export async function yieldToEventLoop({ signal }: BackupTaskOptions = {}): Promise<void> {
  // The difference is negative after the system clock has been set back.
  if (Math.abs(Date.now() - timeSliceStartMs) > TIME_SLICE_MS) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    timeSliceStartMs = Date.now();
  }
  if (signal?.aborted) throw new BackupError('cancelled', 'signal is aborted');
}

export function reportProgress(
  options: BackupTaskOptions,
  progress: BackupProgress,
): Promise<void> {
  options.onProgress?.(progress);
  return yieldToEventLoop(options);
}

/** Passes `bytes` to `processChunk` in parts, and yields between them. */
export async function processInChunks(
  bytes: Uint8Array,
  processChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    processChunk(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
    await yieldToEventLoop();
  }
}
