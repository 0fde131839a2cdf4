import { strToU8 } from 'fflate';

import { getTimestamp, getToday } from '../dates';
import type { FileStore, Services } from '../device';
import { runWithPhotoCleanup, type PhotoStamp } from '../journal';
import { loadSettings, preferencesSchema, updateSettings } from '../settings';
import { assertByteCountWithin, explainWriteFailure } from './errors';
import { groupItems } from './group-items';
import { buildJournalText } from './journal-text';
import {
  APP_NAME,
  FORMAT_VERSION,
  getPhotoEntryName,
  MANIFEST_NAME,
  MAX_MANIFEST_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
  type Manifest,
} from './manifest';
import { reportProgress, yieldToEventLoop, type BackupTaskOptions } from './progress';
import { selectAllRows } from './storage';
import type { FileDigest } from './zip/digest';
import { createZipWriter, type ZipWriter } from './zip/writer';

type BackupServices = Pick<
  Services,
  'clock' | 'createId' | 'database' | 'externalFiles' | 'fileStore' | 'keyValueStore'
>;

interface BackupResult {
  /** The photos whose files were missing from the phone. Their entries are in the backup. */
  missingPhotoCount: number;
}

/** Returns the digest of each photo that has a file, by photo ID. */
async function addPhotos(
  fileStore: FileStore,
  zip: ZipWriter,
  photos: PhotoStamp[],
  options: BackupTaskOptions,
): Promise<Map<string, FileDigest>> {
  const digests = new Map<string, FileDigest>();
  for (const [index, { id, localUri }] of photos.entries()) {
    await reportProgress(options, { step: 'photos', index, totalCount: photos.length });
    const bytes = await fileStore.readFile(localUri);
    if (!bytes) continue;
    assertByteCountWithin(localUri, bytes.length, MAX_PHOTO_BYTE_COUNT);
    digests.set(id, await zip.addEntry(getPhotoEntryName(id), bytes));
  }
  return digests;
}

async function writeArchive(
  services: BackupServices,
  zip: ZipWriter,
  options: BackupTaskOptions,
): Promise<BackupResult> {
  const { clock, database, fileStore } = services;

  await reportProgress(options, { step: 'reading' });
  const { goals, entries, photos } = await database.runQuery(selectAllRows);
  const digests = await addPhotos(fileStore, zip, photos, options);

  await reportProgress(options, { step: 'writing' });
  const photosByEntryId = groupItems(photos, ({ entryId }) => entryId);
  const toManifestPhoto = ({ id }: PhotoStamp) => ({ id, file: digests.get(id) ?? null });
  const manifest: Manifest = {
    app: APP_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt: getTimestamp(clock),
    preferences: preferencesSchema.parse(await loadSettings(services)),
    goals,
    entries: entries.map((entry) => ({
      ...entry,
      photos: photosByEntryId.get(entry.id)?.map(toManifestPhoto) ?? [],
    })),
  };
  const manifestBytes = strToU8(JSON.stringify(manifest, null, 2));
  assertByteCountWithin(MANIFEST_NAME, manifestBytes.length, MAX_MANIFEST_BYTE_COUNT);
  await zip.addEntry(MANIFEST_NAME, manifestBytes);

  const journalText = await buildJournalText(manifest, clock.getTimeZone(), options);
  await zip.addEntry('journal.txt', strToU8(journalText));
  await zip.writeDirectory();
  return { missingPhotoCount: photos.length - digests.size };
}

/** Saves a backup to a directory that the user picks. Returns `null` if they pick none. */
export async function createBackup(
  services: BackupServices,
  options: BackupTaskOptions = {},
): Promise<BackupResult | null> {
  const { clock, externalFiles, fileStore } = services;
  const file = await externalFiles.createArchive(`${APP_NAME}-${getToday(clock)}.zip`);
  if (!file) return null;

  try {
    const zip = createZipWriter(file, clock.getNow());
    const result = await runWithPhotoCleanup(services, () => writeArchive(services, zip, options));
    await yieldToEventLoop(options);
    await file.commit();
    // The file is saved, so a failure to record the date must not report a failed backup.
    await updateSettings(services, { lastBackupAt: getTimestamp(clock) }).catch(() => undefined);
    return result;
  } catch (error) {
    const failure = await explainWriteFailure(fileStore, error);
    await file.discard();
    throw failure;
  }
}
