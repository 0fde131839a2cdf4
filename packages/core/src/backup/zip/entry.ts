import { Inflate } from 'fflate';

import type { ReadableFile } from '../../device';
import { assertByteCountWithin, BackupError } from '../errors';
import { yieldToEventLoop } from '../progress';
import type { ZipEntry } from './directory';
import { COMPRESSION_METHODS, readRange, readRecord } from './records';

const LOCAL_HEADER_LENGTH = 30;

/** The inflater copies its buffers on each push. One chunk inflates to less than 68 MB. */
const INPUT_CHUNK_BYTE_COUNT = 64 * 1024;

/** Two stored blocks. More input without any output is data past the end of the stream. */
const MAX_PENDING_BYTE_COUNT = 128 * 1024;

async function inflateEntry(file: ReadableFile, entry: ZipEntry, dataOffset: number) {
  const output = new Uint8Array(entry.byteCount);
  let outputByteCount = 0;
  let pendingByteCount = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError as soon as the entry inflates to more than it declared.
    output.set(chunk, outputByteCount);
    outputByteCount += chunk.length;
    if (chunk.length > 0) pendingByteCount = 0;
  });

  let inputByteCount = 0;
  while (inputByteCount < entry.compressedByteCount && pendingByteCount < MAX_PENDING_BYTE_COUNT) {
    const byteCount = Math.min(INPUT_CHUNK_BYTE_COUNT, entry.compressedByteCount - inputByteCount);
    const chunk = await readRange(file, dataOffset + inputByteCount, byteCount);
    inputByteCount += byteCount;
    pendingByteCount += byteCount;
    try {
      inflater.push(chunk, inputByteCount === entry.compressedByteCount);
    } catch (cause) {
      throw new BackupError('damagedZip', `${entry.name} does not inflate`, { cause });
    }
    await yieldToEventLoop();
  }
  return output.subarray(0, outputByteCount);
}

/** Returns at most `maxByteCount` bytes, whatever the entry declares. It checks no checksum. */
export async function readZipEntry(
  file: ReadableFile,
  entry: ZipEntry,
  maxByteCount: number,
): Promise<Uint8Array> {
  const { name, isEncrypted, compressionMethod, byteCount, headerOffset } = entry;
  if (isEncrypted || !Object.values(COMPRESSION_METHODS).includes(compressionMethod)) {
    throw new BackupError(
      'unsupportedZip',
      `${name} has isEncrypted ${isEncrypted.toString()} and compressionMethod ${compressionMethod}`,
    );
  }
  assertByteCountWithin(name, byteCount, maxByteCount);

  const header = await readRecord(file, 'localHeader', headerOffset, LOCAL_HEADER_LENGTH);
  const nameLength = header.getUint16(26, true);
  const extraLength = header.getUint16(28, true);
  const dataOffset = headerOffset + LOCAL_HEADER_LENGTH + nameLength + extraLength;

  return compressionMethod === COMPRESSION_METHODS.store
    ? readRange(file, dataOffset, byteCount)
    : inflateEntry(file, entry, dataOffset);
}
