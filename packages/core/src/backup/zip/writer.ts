import { deflateSync, Zip, type ZipInputFile } from 'fflate';

import { computeDigest, type FileDigest } from './digest';
import { COMPRESSION_METHODS } from './records';
import type { WritableFile } from '../../device';

export interface ZipWriter {
  /** Writes the entry at once and keeps no reference to `bytes`. */
  addEntry(name: string, bytes: Uint8Array): Promise<FileDigest>;
  writeDirectory(): Promise<void>;
}

export function createZipWriter(file: WritableFile, modifiedAt: Date): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await file.appendBytes(chunk);
  }

  return {
    async addEntry(name, bytes) {
      const digest = await computeDigest(bytes);
      // A streaming unzipper cannot find the end of a stored entry that has a data descriptor.
      // Deflate at level 0 marks its own end and costs only a copy.
      const entry: ZipInputFile = {
        filename: name,
        size: digest.byteCount,
        crc: digest.crc32,
        compression: COMPRESSION_METHODS.deflate,
        mtime: modifiedAt,
      };
      zip.add(entry);
      entry.ondata?.(null, deflateSync(bytes, { level: 0 }), true);
      await flushChunks();
      return digest;
    },
    async writeDirectory() {
      zip.end();
      await flushChunks();
    },
  };
}
