import type { FileStore } from '../src/device';

export interface FakeFileStore extends FileStore {
  files: Map<string, Uint8Array>;
  documentsUri: string;
  freeByteCount: number;
  cacheClearCount: number;
}

export function createFakeFileStore(): FakeFileStore {
  const fileStore: FakeFileStore = {
    files: new Map(),
    documentsUri: 'file:///documents/',
    freeByteCount: Number.MAX_SAFE_INTEGER,
    cacheClearCount: 0,
    async writeFile(path, bytes) {
      if (bytes.length > fileStore.freeByteCount) throw new Error(`ENOSPC: cannot write ${path}`);
      fileStore.files.set(path, bytes);
    },
    readFile: async (path) => fileStore.files.get(path) ?? null,
    async deleteFile(path) {
      fileStore.files.delete(path);
    },
    listFiles: async (directory) =>
      [...fileStore.files.keys()].filter((path) => path.startsWith(`${directory}/`)),
    resolveUri: (path) => fileStore.documentsUri + path,
    getFreeByteCount: async () => fileStore.freeByteCount,
    async clearCache() {
      fileStore.cacheClearCount += 1;
    },
  };
  return fileStore;
}
