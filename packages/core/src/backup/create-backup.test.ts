import { crc32 } from 'node:zlib';

import { unzipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';

import { createBackup } from './create-backup';
import { MAX_PHOTO_BYTE_COUNT } from './manifest';
import {
  buildJournalDataSet,
  createServicesWithData,
  exportArchive,
  readArchiveText,
  readManifest,
} from '../../test/backup-archives';
import { loadSettings, updateSettings } from '../settings';

function deleteFirstPhotoFile({ fileStore }) {
  const [path] = fileStore.files.keys();
  fileStore.files.delete(path);
}

function createServicesWithPhotoSize(byteCount) {
  return createServicesWithData(buildJournalDataSet(), async () => new Uint8Array(byteCount));
}

describe('the archive', () => {
  it('is named after the local date', async () => {
    const services = await createServicesWithData();
    services.clock.setNow('2025-06-10T02:00:00.000Z');
    services.clock.setTimeZone('America/Los_Angeles');

    await createBackup(services);

    expect([...services.externalFiles.savedArchives.keys()]).toEqual(['starwend-2025-06-09.zip']);
  });

  it('holds the photos, backup.json and journal.txt', async () => {
    const photoName = expect.stringMatching(/^photos\/[\da-f-]{36}\.jpg$/);

    const names = Object.keys(unzipSync(await exportArchive()));

    expect(names).toEqual([photoName, photoName, photoName, 'backup.json', 'journal.txt']);
  });

  it('declares formatVersion 1', async () => {
    expect(readManifest(await exportArchive()).formatVersion).toBe(1);
  });

  it("records each photo's size and CRC-32", async () => {
    const archive = await exportArchive(await createServicesWithPhotoSize(200_000));

    expect(readManifest(archive).entries[0].photos[0].file).toEqual({
      byteCount: 200_000,
      crc32: crc32(new Uint8Array(200_000)),
    });
  });

  it('holds the preferences without installId and consent', async () => {
    const services = await createServicesWithData();
    await updateSettings(services, { soundOn: false, cloudAiConsent: true, diagnosticsOn: true });

    expect(readManifest(await exportArchive(services)).preferences).toEqual({
      dailyReminderOn: false,
      dailyTime: '20:00',
      checkpointReminderTime: '09:00',
      soundOn: false,
      hapticsOn: true,
      reduceMotion: false,
    });
  });

  it('has a journal.txt with each entry under its checkpoint, in local time', async () => {
    const services = await createServicesWithData();
    services.clock.setTimeZone('Europe/Berlin');

    const text = readArchiveText(await exportArchive(services), 'journal.txt');

    expect(text.replace(/[\da-f-]{36}/g, 'ID')).toBe(`Starwend journal
Saved 2025-01-01 13:00. Times are in Europe/Berlin.

============================================================
Run a half marathon
2025-01-01 to 2025-03-31 (active)
============================================================

[x] Run 5 km (due 2025-02-01, done 2025-01-31)

    2025-01-10 09:00
    New shoes
    Photo: photos/ID.jpg
    Photo: photos/ID.jpg

    2025-01-31 00:45
    Café stop
    Photo: photos/ID.jpg

[ ] Run 10 km (due 2025-03-01)

[ ] Race day (due 2025-03-31)
`);
  });
});

describe('createBackup', () => {
  it('sets lastBackupAt once the file is saved', async () => {
    const services = await createServicesWithData();

    await createBackup(services);

    expect((await loadSettings(services)).lastBackupAt).toBe('2025-01-01T12:00:00.000Z');
  });

  it('leaves lastBackupAt unset when no directory is picked', async () => {
    const services = await createServicesWithData();
    services.externalFiles.isDirectorySelected = false;

    await createBackup(services);

    expect((await loadSettings(services)).lastBackupAt).toBeNull();
  });

  it('leaves lastBackupAt unset when the file cannot be saved', async () => {
    const services = await createServicesWithData();
    services.externalFiles.failingStep = 'commit';

    await expect(createBackup(services)).rejects.toThrow('Injected failure');

    expect((await loadSettings(services)).lastBackupAt).toBeNull();
  });

  it.each(['appendBytes', 'commit'])('deletes its temporary file when %s fails', async (step) => {
    const services = await createServicesWithData();
    services.externalFiles.failingStep = step;

    await expect(createBackup(services)).rejects.toThrow('Injected failure');

    expect(services.externalFiles.temporaryFileCount).toBe(0);
  });

  it('reports a write that fails on a full disk as insufficientSpace', async () => {
    const services = await createServicesWithData();
    services.externalFiles.failingStep = 'appendBytes';
    services.fileStore.freeByteCount = 0;

    await expect(createBackup(services)).rejects.toMatchObject({ reason: 'insufficientSpace' });
  });

  it.each(['reading', 'photos', 'writing'])('saves no file when cancelled at %s', async (step) => {
    const services = await createServicesWithData();
    const controller = new AbortController();
    const onProgress = (progress) => progress.step === step && controller.abort();

    await expect(
      createBackup(services, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ reason: 'cancelled' });

    expect(services.externalFiles.savedArchives.size).toBe(0);
  });

  it('reports progress for each photo', async () => {
    const onProgress = vi.fn();

    await createBackup(await createServicesWithData(), { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { step: 'reading' },
      { step: 'photos', index: 0, totalCount: 3 },
      { step: 'photos', index: 1, totalCount: 3 },
      { step: 'photos', index: 2, totalCount: 3 },
      { step: 'writing' },
    ]);
  });

  it('writes a photo before it reads the next', async () => {
    const services = await createServicesWithPhotoSize(100_000);
    const writtenByteCounts = [];
    const { readFile } = services.fileStore;
    services.fileStore.readFile = (path) => {
      writtenByteCounts.push(services.externalFiles.maxTransferByteCount);
      return readFile(path);
    };

    await createBackup(services);

    expect(writtenByteCounts[1]).toBeGreaterThanOrEqual(100_000);
  });

  it('counts a photo whose file is missing and saves the rest', async () => {
    const services = await createServicesWithData();
    deleteFirstPhotoFile(services);

    expect(await createBackup(services)).toEqual({ missingPhotoCount: 1 });
  });

  it('refuses to write a photo that a restore would refuse', async () => {
    const services = await createServicesWithPhotoSize(MAX_PHOTO_BYTE_COUNT + 1);

    await expect(createBackup(services)).rejects.toMatchObject({ reason: 'tooLarge' });
  });
});
