import type { ExternalFiles, ReadableFile, WritableFile } from '@starwend/core';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { moveToDirectory, pickDirectory } from './picked-directory';

/** Android providers report a zip under any of these types. */
const ARCHIVE_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

/** Returns an empty directory under `exports`, which `fileStore.clearCache` deletes at launch. */
function resetTemporaryDirectory(purpose: 'backup' | 'calendar' | 'restore'): Directory {
  const directory = new Directory(Paths.cache, 'exports', purpose);
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  return directory;
}

/** File handles are synchronous. This turns what they throw into a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

/** A failed cleanup must not hide the outcome of the backup or restore that it follows. */
async function runCleanupSteps(...steps: (() => void)[]): Promise<void> {
  await Promise.allSettled(steps.map(runAsPromise));
}

async function copyProviderFile(source: File, destination: File): Promise<void> {
  await source.copy(destination);
  // A provider can serve a file through a pipe. `copy` takes a pipe's size of 0 for an empty file.
  if (destination.size === 0) await copyAsync({ from: source.uri, to: destination.uri });
}

async function pickArchive(): Promise<ReadableFile | null> {
  // The picker's own copy would run on the main thread and freeze the app for a large file.
  const { assets } = await getDocumentAsync({ type: ARCHIVE_TYPES, copyToCacheDirectory: false });
  if (!assets?.[0]) return null;

  const pickedFile = new File(assets[0].uri);
  const temporaryDirectory = resetTemporaryDirectory('restore');
  const deleteTemporaryDirectory = () => temporaryDirectory.delete();
  try {
    // iOS hands over a copy. Android hands over the user's own file, which may not be seekable.
    const file = new File(temporaryDirectory, 'backup.zip');
    await (Platform.OS === 'ios' ? pickedFile.move(file) : copyProviderFile(pickedFile, file));

    const handle = file.open(FileMode.ReadOnly);
    return {
      byteCount: file.size,
      readBytes: (offset, byteCount) =>
        runAsPromise(() => {
          handle.offset = offset;
          return handle.readBytes(byteCount);
        }),
      close: () => runCleanupSteps(() => handle.close(), deleteTemporaryDirectory),
    };
  } catch (error) {
    await runCleanupSteps(deleteTemporaryDirectory);
    throw error;
  }
}

async function createArchive(fileName: string): Promise<WritableFile | null> {
  const outputDirectory = await pickDirectory();
  if (!outputDirectory) return null;

  // The archive grows in the cache, so that only a whole one reaches the user's directory.
  const temporaryDirectory = resetTemporaryDirectory('backup');
  const deleteTemporaryDirectory = () => temporaryDirectory.delete();
  const file = new File(temporaryDirectory, fileName);
  file.create();
  const handle = file.open(FileMode.WriteOnly);

  return {
    appendBytes: (bytes) => runAsPromise(() => handle.writeBytes(bytes)),
    async commit() {
      handle.close();
      await moveToDirectory(file, outputDirectory);
      await runCleanupSteps(deleteTemporaryDirectory);
    },
    discard: () => runCleanupSteps(() => handle.close(), deleteTemporaryDirectory),
  };
}

/** The file stays in the cache: on Android, an app can read it after the sheet closes. */
async function shareCalendarFile(fileName: string, text: string): Promise<void> {
  const file = new File(resetTemporaryDirectory('calendar'), fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/calendar', dialogTitle: 'Add to calendar' });
}

export const externalFiles: ExternalFiles = { createArchive, pickArchive, shareCalendarFile };
