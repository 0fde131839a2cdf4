import type { ExternalFiles } from '../src/device';

export interface FakeExternalFiles extends ExternalFiles {
  /** What the user picks next. `null` cancels the picker. */
  selectedArchive: Uint8Array | null;
  savedArchives: Map<string, Uint8Array>;
  sharedCalendarFiles: Map<string, string>;
}

export function createFakeExternalFiles(): FakeExternalFiles {
  const externalFiles: FakeExternalFiles = {
    selectedArchive: null,
    savedArchives: new Map(),
    sharedCalendarFiles: new Map(),
    async pickArchive() {
      const bytes = externalFiles.selectedArchive;
      if (!bytes) return null;
      return {
        byteCount: bytes.length,
        readBytes: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
        close: () => Promise.resolve(),
      };
    },
    async createArchive(fileName) {
      const chunks: Uint8Array[] = [];
      return {
        async appendBytes(bytes) {
          chunks.push(bytes);
        },
        async commit() {
          externalFiles.savedArchives.set(fileName, new Uint8Array(Buffer.concat(chunks)));
        },
        discard: () => Promise.resolve(),
      };
    },
    async shareCalendarFile(fileName, text) {
      externalFiles.sharedCalendarFiles.set(fileName, text);
    },
  };
  return externalFiles;
}
