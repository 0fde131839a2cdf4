import type { FileStore } from '@starwend/core';
import { createStore, del, entries, get, set } from 'idb-keyval';

import { recordCall, usePreviewState } from '../preview-state';

/** Keeps files in IndexedDB, because expo-file-system does not run in a browser. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const store = createStore('starwend-preview', 'files');
  const storedFiles = await entries<string, Blob>(store);
  const urlsByPath = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  return {
    async writeFile(path, bytes) {
      if (usePreviewState.getState().isDiskFull) throw new Error(`ENOSPC: cannot write ${path}`);
      const blob = new Blob([bytes.slice()], { type: 'image/jpeg' });
      await set(path, blob, store);
      urlsByPath.set(path, URL.createObjectURL(blob));
    },
    async readFile(path) {
      const blob = await get<Blob>(path, store);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async deleteFile(path) {
      await del(path, store);
      urlsByPath.delete(path);
    },
    listFiles: async (directory) =>
      [...urlsByPath.keys()].filter((path) => path.startsWith(`${directory}/`)),
    resolveUri: (path) => urlsByPath.get(path) ?? `blob:${window.location.origin}/${path}`,
    getFreeByteCount: async () =>
      usePreviewState.getState().isDiskFull ? 0 : Number.MAX_SAFE_INTEGER,
    clearCache: async () => recordCall('Clear cache'),
  };
}
