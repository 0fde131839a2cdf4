import type { FileStore } from '@starwend/core';
import { Directory, File, Paths } from 'expo-file-system';
// `File` and `Directory` list and delete on the JS thread, which thousands of photos would block.
import {
  deleteAsync,
  getFreeDiskStorageAsync,
  makeDirectoryAsync,
  readDirectoryAsync,
} from 'expo-file-system/legacy';
import { Image } from 'expo-image';

import { deleteCacheDirectories, PHOTO_CACHE_DIRECTORIES } from './cache-directories';

const TEMPORARY_DIRECTORIES = [...PHOTO_CACHE_DIRECTORIES, 'DocumentPicker', 'exports'];

function resolveUri(path: string): string {
  return Paths.join(Paths.document, path);
}

export const fileStore: FileStore = {
  async writeFile(path, bytes) {
    const file = new File(resolveUri(path));
    await makeDirectoryAsync(file.parentDirectory.uri, { intermediates: true });
    // The library has no asynchronous write for bytes. A stored photo is about 1 MB.
    file.write(bytes);
  },
  async readFile(path) {
    const file = new File(resolveUri(path));
    return file.exists ? file.bytes() : null;
  },
  deleteFile: (path) => deleteAsync(resolveUri(path), { idempotent: true }),
  async listFiles(directory) {
    const uri = resolveUri(directory);
    const fileNames = new Directory(uri).exists ? await readDirectoryAsync(uri) : [];
    return fileNames.map((fileName) => `${directory}/${fileName}`);
  },
  resolveUri,
  getFreeByteCount: getFreeDiskStorageAsync,
  async clearCache() {
    await Promise.all([
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
      deleteCacheDirectories(TEMPORARY_DIRECTORIES),
    ]);
  },
};
