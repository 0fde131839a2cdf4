import { Directory, Paths } from 'expo-file-system';
import {
  deleteAsync,
  getFreeDiskStorageAsync,
  makeDirectoryAsync,
  readDirectoryAsync,
} from 'expo-file-system/legacy';
import { Image } from 'expo-image';

import { fileStore } from '../../src/device/file-store';

jest.mock('expo-file-system/legacy', () => ({
  deleteAsync: jest.fn(),
  getFreeDiskStorageAsync: jest.fn(),
  makeDirectoryAsync: jest.fn(),
  readDirectoryAsync: jest.fn(),
}));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

describe('fileStore', () => {
  it('resolves a path against the documents directory', () => {
    expect(fileStore.resolveUri('photos/a.jpg')).toBe('file:///mock/document/photos/a.jpg');
  });

  it('reads the bytes that it wrote', async () => {
    await fileStore.writeFile('a.jpg', Uint8Array.of(1, 2, 3));

    expect(await fileStore.readFile('a.jpg')).toEqual(Uint8Array.of(1, 2, 3));
  });

  it('creates the parent directory of a new file', async () => {
    makeDirectoryAsync.mockImplementationOnce(async (uri) => new Directory(uri).create());

    await fileStore.writeFile('created/a.jpg', Uint8Array.of(1));

    expect(new Directory(Paths.document, 'created').exists).toBe(true);
  });

  it('reads a missing file as null', async () => {
    expect(await fileStore.readFile('photos/missing.jpg')).toBeNull();
  });

  it('deletes a file whether or not it exists', async () => {
    await fileStore.deleteFile('photos/a.jpg');

    expect(deleteAsync).toHaveBeenCalledWith('file:///mock/document/photos/a.jpg', {
      idempotent: true,
    });
  });

  it('lists paths relative to the documents directory', async () => {
    new Directory(Paths.document, 'photos').create();
    readDirectoryAsync.mockResolvedValue(['a.jpg', 'b.jpg']);

    expect(await fileStore.listFiles('photos')).toEqual(['photos/a.jpg', 'photos/b.jpg']);
  });

  it('lists no file in a missing directory', async () => {
    expect(await fileStore.listFiles('missing')).toEqual([]);
  });

  it('reports the free disk space', async () => {
    getFreeDiskStorageAsync.mockResolvedValue(1024);

    expect(await fileStore.getFreeByteCount()).toBe(1024);
  });

  it('clears both image caches', async () => {
    await fileStore.clearCache();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  it('deletes the directories of temporary copies, but not the whole cache', async () => {
    await fileStore.clearCache();

    expect(deleteAsync.mock.calls.map(([uri]) => uri)).toEqual([
      'file:///mock/cache/ImagePicker',
      'file:///mock/cache/ImageManipulator',
      'file:///mock/cache/DocumentPicker',
      'file:///mock/cache/exports',
    ]);
  });
});
