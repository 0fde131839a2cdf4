import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import {
  buildJournalDataSet,
  createServicesWithData,
  editArchive,
  exportArchive,
  importArchive,
  readUserData,
} from '../../test/backup-archives';
import { createCoreServices } from '../../test/core-services';
import { loadSettings, updateSettings } from '../settings';

const source = await createServicesWithData();
await updateSettings(source, { soundOn: false, dailyTime: '07:30', cloudAiConsent: true });
const archive = await exportArchive(source);
const sourceData = await readUserData(source);

async function restoreOverOtherData(bytes) {
  const services = await createServicesWithData(buildJournalDataSet('Learn Spanish'));
  await importArchive(services, bytes);
  return services;
}

function renameEntries(getName) {
  const entries = Object.entries(unzipSync(archive));
  return zipSync(Object.fromEntries(entries.map(([name, bytes]) => [getName(name), bytes])));
}

describe('restoreBackup', () => {
  it('replaces the goals, entries and photos', async () => {
    expect(await readUserData(await restoreOverOtherData(archive))).toEqual(sourceData);
  });

  it('deletes the photo files of the replaced entries', async () => {
    expect((await restoreOverOtherData(archive)).fileStore.files.size).toBe(3);
  });

  it('gives the same data when it runs twice', async () => {
    const services = await restoreOverOtherData(archive);

    await importArchive(services, archive);

    expect(await readUserData(services)).toEqual(sourceData);
  });

  it('makes the entries searchable', async () => {
    const { connection } = await restoreOverOtherData(archive);

    const rows = await connection.executeStatement('select search_text from journal_entries', []);

    expect(rows.flat().sort()).toEqual(['cafe stop', 'new shoes']);
  });

  it('restores the preferences', async () => {
    const settings = await loadSettings(await restoreOverOtherData(archive));

    expect(settings).toMatchObject({ soundOn: false, dailyTime: '07:30' });
  });

  it("keeps the phone's own installId and consent", async () => {
    const services = await createCoreServices();
    const { installId } = await loadSettings(services);

    await importArchive(services, archive);

    expect(await loadSettings(services)).toMatchObject({ installId, cloudAiConsent: false });
  });

  it('keeps the row of a damaged photo, without a file', async () => {
    const bytes = editArchive(archive, (files, [name]) => files[name].reverse());
    const [damagedPhoto, ...intactPhotos] = sourceData.photos;

    const { photos } = await readUserData(await restoreOverOtherData(bytes));

    expect(photos).toEqual([{ ...damagedPhoto, bytes: null }, ...intactPhotos]);
  });

  it('carries a placeholder through another backup', async () => {
    const bytes = editArchive(archive, (files, [name]) => delete files[name]);
    const secondPhone = await restoreOverOtherData(bytes);

    const thirdPhone = await restoreOverOtherData(await exportArchive(secondPhone));

    expect(await readUserData(thirdPhone)).toEqual(await readUserData(secondPhone));
  });

  it('writes no file under a name from the archive', async () => {
    const bytes = editArchive(archive, (files) => {
      files['../outside.jpg'] = strToU8('x');
      files['photos/../../outside.jpg'] = strToU8('x');
    });
    const photoPath = expect.stringMatching(/^photos\/[\da-f-]{36}\.jpg$/);

    const { fileStore } = await restoreOverOtherData(bytes);

    expect([...fileStore.files.keys()]).toEqual([photoPath, photoPath, photoPath]);
  });

  it('restores a large photo whose bytes hold every zip signature', async () => {
    const photo = new Uint8Array(500_000).fill(7);
    photo.set(archive, 200_000);
    const services = await createServicesWithData(buildJournalDataSet(), async () => photo);

    const { photos } = await readUserData(
      await restoreOverOtherData(await exportArchive(services)),
    );

    expect(Buffer.compare(photos[0].bytes, photo)).toBe(0);
  });
});

describe('a backup that was zipped again', () => {
  const metadata = strToU8('metadata');

  it.each([
    ['deflated entries', zipSync(unzipSync(archive), { level: 9 })],
    ['stored entries', zipSync(unzipSync(archive), { level: 0 })],
    ['an enclosing directory', renameEntries((name) => `Sicherung März/${name}`)],
    ['backslashes', renameEntries((name) => `backup/${name}`.replaceAll('/', '\\'))],
    ['a leading dot directory', renameEntries((name) => `./${name}`)],
    [
      'macOS metadata',
      zipSync({
        __MACOSX: { backup: { '._backup.json': metadata } },
        backup: { '.DS_Store': metadata, 'photos/.DS_Store': metadata, ...unzipSync(archive) },
      }),
    ],
    [
      'a byte order mark in backup.json',
      editArchive(archive, (files) => {
        files['backup.json'] = Uint8Array.of(0xef, 0xbb, 0xbf, ...files['backup.json']);
      }),
    ],
  ])('restores the same with %s', async (_description, bytes) => {
    expect(await readUserData(await restoreOverOtherData(bytes))).toEqual(sourceData);
  });
});
