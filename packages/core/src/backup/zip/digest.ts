import CRC32 from 'crc-32';

import { processInChunks } from '../progress';

export interface FileDigest {
  byteCount: number;
  /** Unsigned, as zip stores it. */
  crc32: number;
}

export async function computeDigest(bytes: Uint8Array): Promise<FileDigest> {
  let crc32 = 0;
  await processInChunks(bytes, (chunk) => {
    crc32 = CRC32.buf(chunk, crc32);
  });
  return { byteCount: bytes.length, crc32: crc32 >>> 0 };
}

export async function matchesDigest(bytes: Uint8Array, expected: FileDigest): Promise<boolean> {
  const actual = await computeDigest(bytes);
  return actual.byteCount === expected.byteCount && actual.crc32 === expected.crc32;
}
