import type { ExternalFiles } from '../src/device';

export interface FakeExternalFiles extends ExternalFiles {
  /** What the user picks next. `null` cancels the picker. */
  selectedArchive: Uint8Array | null;
  /** `false` cancels the directory picker. */
  isDirectorySelected: boolean;
  /** The step of a backup that rejects. */
  failingStep: 'appendBytes' | 'commit' | null;
  /** The archives that are not yet closed, committed or discarded. */
  temporaryFileCount: number;
  /** The most bytes that one read or write has held. */
  maxTransferByteCount: number;
  savedArchives: Map<string, Uint8Array>;
  sharedCalendarFiles: Map<string, string>;
}

export function createFakeExternalFiles(): FakeExternalFiles {
  function recordTransfer(byteCount: number) {
    files.maxTransferByteCount = Math.max(files.maxTransferByteCount, byteCount);
  }

  function throwIfFailing(step: FakeExternalFiles['failingStep']) {
    if (files.failingStep === step) throw new Error(`Injected failure in ${String(step)}`);
  }

  async function deleteTemporaryFile() {
    files.temporaryFileCount -= 1;
  }

  const files: FakeExternalFiles = {
    selectedArchive: null,
    isDirectorySelected: true,
    failingStep: null,
    temporaryFileCount: 0,
    maxTransferByteCount: 0,
    savedArchives: new Map(),
    sharedCalendarFiles: new Map(),
    async pickArchive() {
      const bytes = files.selectedArchive;
      if (!bytes) return null;

      files.temporaryFileCount += 1;
      return {
        byteCount: bytes.length,
        async readBytes(offset, byteCount) {
          recordTransfer(byteCount);
          return bytes.slice(offset, offset + byteCount);
        },
        close: deleteTemporaryFile,
      };
    },
    async createArchive(fileName) {
      if (!files.isDirectorySelected) return null;

      files.temporaryFileCount += 1;
      const chunks: Uint8Array[] = [];
      return {
        async appendBytes(bytes) {
          throwIfFailing('appendBytes');
          recordTransfer(bytes.length);
          chunks.push(bytes);
        },
        async commit() {
          throwIfFailing('commit');
          files.savedArchives.set(fileName, new Uint8Array(Buffer.concat(chunks)));
          await deleteTemporaryFile();
        },
        discard: deleteTemporaryFile,
      };
    },
    async shareCalendarFile(fileName, text) {
      files.sharedCalendarFiles.set(fileName, text);
    },
  };
  return files;
}
