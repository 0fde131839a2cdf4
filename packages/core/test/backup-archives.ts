import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { createCoreServices } from './core-services';
import { loadDataSet, type DataSet } from './data-set';
import { buildGoal } from './goal-builders';
import { createBackup, openBackup, restoreBackup, type BackupTaskOptions } from '../src/backup';
import type { Manifest } from '../src/backup/manifest';
import { selectAllRows } from '../src/backup/storage';

type CoreServices = Awaited<ReturnType<typeof createCoreServices>>;
type CreatePhoto = Parameters<typeof loadDataSet>[2];

/** One goal with three checkpoints, and two entries with two photos and one photo. */
export function buildJournalDataSet(title = 'Run a half marathon'): DataSet {
  const goal = buildGoal({
    title,
    checkpoints: [
      { title: 'Run 5 km', dueDate: '2025-02-01', completedAt: '2025-01-30T23:30:00.000Z' },
      { title: 'Run 10 km', dueDate: '2025-03-01' },
      { title: 'Race day', dueDate: '2025-03-31' },
    ],
  });
  const checkpointId = goal.checkpoints[0]?.id ?? '';

  return {
    goals: [goal],
    entries: [
      { checkpointId, text: 'New shoes', createdAt: '2025-01-10T08:00:00.000Z', photoCount: 2 },
      { checkpointId, text: 'Café stop', createdAt: '2025-01-30T23:45:00.000Z', photoCount: 1 },
    ],
  };
}

export async function createServicesWithData(
  dataSet = buildJournalDataSet(),
  createPhoto?: CreatePhoto,
): Promise<CoreServices> {
  const services = await createCoreServices();
  await loadDataSet(services, dataSet, createPhoto);
  return services;
}

/** Backs up `services`, or by default the data of `buildJournalDataSet`, and returns the zip. */
export async function exportArchive(services?: CoreServices): Promise<Uint8Array> {
  const source = services ?? (await createServicesWithData());
  await createBackup(source);
  const [archive] = source.externalFiles.savedArchives.values();
  if (!archive) throw new Error('savedArchives is empty');
  return archive;
}

export async function openArchive(
  services: CoreServices,
  archive: Uint8Array,
  options?: BackupTaskOptions,
) {
  services.externalFiles.selectedArchive = archive;
  const backup = await openBackup(services, options);
  if (!backup) throw new Error('openBackup returned null');
  return backup;
}

export async function importArchive(services: CoreServices, archive: Uint8Array) {
  return restoreBackup(services, await openArchive(services, archive));
}

/** Returns every row, with each photo's bytes in place of its path. */
export async function readUserData({ database, fileStore }: CoreServices) {
  const { goals, entries, photos } = await database.runQuery(selectAllRows);
  return {
    goals,
    entries,
    photos: photos.map(({ localUri, ...photo }) => ({
      ...photo,
      bytes: fileStore.files.get(localUri) ?? null,
    })),
  };
}

/** Unzips `archive`, lets `edit` change its files, and zips them again with compression. */
export function editArchive(
  archive: Uint8Array,
  edit: (files: Unzipped, photoNames: string[]) => unknown,
): Uint8Array {
  const files = unzipSync(archive);
  edit(
    files,
    Object.keys(files).filter((name) => name.startsWith('photos/')),
  );
  return zipSync(files);
}

export function readArchiveText(archive: Uint8Array, name: string): string {
  const bytes = unzipSync(archive)[name];
  if (!bytes) throw new Error(`archive has no entry named ${name}`);
  return strFromU8(bytes);
}

export function readManifest(archive: Uint8Array): Manifest {
  return JSON.parse(readArchiveText(archive, 'backup.json')) as Manifest;
}

export function editManifest(archive: Uint8Array, edit: (manifest: Manifest) => unknown) {
  const manifest = readManifest(archive);
  edit(manifest);
  return editArchive(archive, (files) => {
    files['backup.json'] = strToU8(JSON.stringify(manifest));
  });
}
