import type { ReadableFile, Services } from '../device';
import { assertByteCountWithin, assertFreeSpace, BackupError, explainWriteFailure } from './errors';
import {
  getPhotoEntryName,
  MANIFEST_NAME,
  MAX_MANIFEST_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
  type Manifest,
  type ManifestPhoto,
} from './manifest';
import { parseManifest } from './parse-manifest';
import { reportProgress, yieldToEventLoop, type BackupTaskOptions } from './progress';
import type { DataCounts } from './storage';
import { matchesDigest, type FileDigest } from './zip/digest';
import { readZipDirectory, type ZipEntry } from './zip/directory';
import { readZipEntry } from './zip/entry';

/** A validated backup. Its holder closes `file`. */
export interface OpenedBackup {
  file: ReadableFile;
  manifest: Manifest;
  /** The zip entry of each photo that matches its checksum, by photo ID. */
  intactPhotos: Map<string, ZipEntry>;
  counts: DataCounts;
  /** The photos of `counts` that are missing or fail their checksum. */
  damagedPhotoCount: number;
}

/** Rows hold their text twice, for search, and SQLite's journal needs as much again. */
const DATABASE_SIZE_FACTOR = 4;

/** backup.json is at the root, or in an enclosing directory if the user zipped it again. */
function findManifestEntry(zipEntries: ZipEntry[]): ZipEntry {
  const rootEntry = zipEntries.find(({ name }) => name === MANIFEST_NAME);
  if (rootEntry) return rootEntry;

  const nestedEntries = zipEntries.filter(({ name }) => name.endsWith(`/${MANIFEST_NAME}`));
  if (nestedEntries[0] && nestedEntries.length === 1) return nestedEntries[0];
  throw new BackupError('notBackup', `Expected 1 ${MANIFEST_NAME}, found ${nestedEntries.length}`);
}

async function isPhotoIntact(file: ReadableFile, zipEntry: ZipEntry, digest: FileDigest) {
  assertByteCountWithin(zipEntry.name, digest.byteCount, MAX_PHOTO_BYTE_COUNT);
  try {
    return await matchesDigest(await readZipEntry(file, zipEntry, MAX_PHOTO_BYTE_COUNT), digest);
  } catch (error) {
    if (error instanceof BackupError && error.reason === 'damagedZip') return false;
    throw error;
  }
}

async function findIntactPhotos(
  file: ReadableFile,
  photos: ManifestPhoto[],
  getZipEntry: (name: string) => ZipEntry | undefined,
  options: BackupTaskOptions,
): Promise<Map<string, ZipEntry>> {
  const intactPhotos = new Map<string, ZipEntry>();
  for (const [index, photo] of photos.entries()) {
    await reportProgress(options, { step: 'photos', index, totalCount: photos.length });
    const zipEntry = getZipEntry(getPhotoEntryName(photo.id));
    if (zipEntry && photo.file && (await isPhotoIntact(file, zipEntry, photo.file))) {
      intactPhotos.set(photo.id, zipEntry);
    }
  }
  return intactPhotos;
}

async function validateArchive(
  { fileStore }: Pick<Services, 'fileStore'>,
  file: ReadableFile,
  options: BackupTaskOptions,
): Promise<OpenedBackup> {
  await reportProgress(options, { step: 'reading' });
  const zipEntries = await readZipDirectory(file);
  const manifestEntry = findManifestEntry(zipEntries);
  const manifestBytes = await readZipEntry(file, manifestEntry, MAX_MANIFEST_BYTE_COUNT);
  if (!(await matchesDigest(manifestBytes, manifestEntry))) {
    throw new BackupError('damagedZip', `${MANIFEST_NAME} fails its checksum`);
  }
  const manifest = await parseManifest(manifestBytes, options);

  const rootDirectory = manifestEntry.name.slice(0, -MANIFEST_NAME.length);
  const zipEntriesByName = new Map(zipEntries.map((zipEntry) => [zipEntry.name, zipEntry]));
  const getZipEntry = (name: string) => zipEntriesByName.get(rootDirectory + name);
  const photos = manifest.entries.flatMap((entry) => entry.photos);
  const intactPhotos = await findIntactPhotos(file, photos, getZipEntry, options);

  const photoByteCount = [...intactPhotos.values()].reduce(
    (sum, { byteCount }) => sum + byteCount,
    0,
  );
  await assertFreeSpace(fileStore, photoByteCount + manifestBytes.length * DATABASE_SIZE_FACTOR);
  await yieldToEventLoop(options);

  const counts = {
    goalCount: manifest.goals.length,
    checkpointCount: manifest.goals.flatMap(({ checkpoints }) => checkpoints).length,
    entryCount: manifest.entries.length,
    photoCount: photos.length,
  };
  return {
    file,
    manifest,
    intactPhotos,
    counts,
    damagedPhotoCount: photos.length - intactPhotos.size,
  };
}

/** Validates a file that the user picks and changes nothing. Returns `null` if they pick none. */
export async function openBackup(
  services: Pick<Services, 'externalFiles' | 'fileStore'>,
  options: BackupTaskOptions = {},
): Promise<OpenedBackup | null> {
  // Picking makes a temporary copy, which can fill the disk.
  const file = await services.externalFiles.pickArchive().catch(async (error: unknown) => {
    throw await explainWriteFailure(services.fileStore, error);
  });
  if (!file) return null;

  try {
    return await validateArchive(services, file, options);
  } catch (error) {
    await file.close();
    throw error;
  }
}
