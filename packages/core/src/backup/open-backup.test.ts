import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { MAX_MANIFEST_BYTE_COUNT, MAX_PHOTO_BYTE_COUNT } from './manifest';
import { openBackup } from './open-backup';
import { editArchive, editManifest, exportArchive, openArchive } from '../../test/backup-archives';
import { createCoreServices } from '../../test/core-services';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const archive = await exportArchive();

async function openOnEmptyPhone(bytes) {
  return openArchive(await createCoreServices(), bytes);
}

async function getFailureReason(bytes) {
  return (await openOnEmptyPhone(bytes).catch((error) => error)).reason;
}

/** Returns the archive with `value` at the dotted `path` of backup.json. */
function setManifestValue(path, value) {
  const keys = path.split('.');
  return editManifest(archive, (manifest) => {
    keys.slice(0, -1).reduce((parent, key) => parent[key], manifest)[keys.at(-1)] = value;
  });
}

describe('openBackup', () => {
  it('returns null when no file is picked', async () => {
    expect(await openBackup(await createCoreServices())).toBeNull();
  });

  it('counts what the backup holds', async () => {
    expect(await openOnEmptyPhone(archive)).toMatchObject({
      counts: { goalCount: 1, checkpointCount: 3, entryCount: 2, photoCount: 3 },
      damagedPhotoCount: 0,
    });
  });

  it('closes a file that it refuses', async () => {
    const services = await createCoreServices();

    await expect(openArchive(services, archive.slice(0, 100))).rejects.toThrow();

    expect(services.externalFiles.temporaryFileCount).toBe(0);
  });

  it('refuses a backup that does not fit in the free space', async () => {
    const services = await createCoreServices();
    services.fileStore.freeByteCount = 1000;

    await expect(openArchive(services, archive)).rejects.toMatchObject({
      reason: 'insufficientSpace',
    });
  });

  it.each([0, 3, 100, archive.length - 100, archive.length - 1])(
    'reports a file cut to %i bytes as damagedZip',
    async (byteCount) => {
      expect(await getFailureReason(archive.slice(0, byteCount))).toBe('damagedZip');
    },
  );

  it('reports a changed letter in backup.json as damagedZip', async () => {
    const bytes = archive.slice();
    bytes[Buffer.from(bytes).indexOf('New shoes')] += 1;

    expect(await getFailureReason(bytes)).toBe('damagedZip');
  });

  it.each([
    ['a file that is not a zip', strToU8('%PDF-1.7')],
    ['an empty zip', zipSync({})],
    ['a zip without backup.json', zipSync({ 'notes.txt': strToU8('Hello') })],
    ["another app's backup.json", zipSync({ 'backup.json': strToU8('{"formatVersion":7}') })],
    ['a zip of two backups', zipSync({ first: unzipSync(archive), second: unzipSync(archive) })],
  ])('reports %s as notBackup', async (_description, bytes) => {
    expect(await getFailureReason(bytes)).toBe('notBackup');
  });

  it('reports a newer formatVersion before it validates the data', async () => {
    const bytes = zipSync({ 'backup.json': strToU8('{"app":"starwend","formatVersion":2}') });

    expect(await getFailureReason(bytes)).toBe('newerVersion');
  });
});

describe('invalid data', () => {
  it.each([
    ['formatVersion', 0],
    ['preferences.dailyTime', '25:00'],
    ['goals', null],
    ['goals.0.title', ' '],
    ['goals.0.targetDate', '2024-12-31'],
    ['goals.0.checkpoints.1.dueDate', '2025-02-30'],
    ['goals.0.checkpoints.1.dueDate', '2026-01-01'],
    ['goals.0.checkpoints.1.goalId', UNKNOWN_ID],
    ['goals.0.checkpoints.1.index', 0],
    ['goals.0.checkpoints.1.status', 'done'],
    ['entries.0.checkpointId', UNKNOWN_ID],
    ['entries.0.photos.0.id', '../../starwend.db'],
  ])('refuses %s set to %j', async (path, value) => {
    expect(await getFailureReason(setManifestValue(path, value))).toBe('invalidData');
  });

  it('refuses an entry of 5,001 characters', async () => {
    const bytes = setManifestValue('entries.0.text', 'a'.repeat(5001));

    expect(await getFailureReason(bytes)).toBe('invalidData');
  });

  it('refuses an entry with neither text nor a photo', async () => {
    const bytes = editManifest(archive, ({ entries }) =>
      Object.assign(entries[0], { text: '', photos: [] }),
    );

    expect(await getFailureReason(bytes)).toBe('invalidData');
  });

  it.each([
    ['goal', ({ goals }) => goals.push(goals[0])],
    ['entry', ({ entries }) => entries.push({ ...entries[0], photos: [] })],
    ['photo', ({ entries }) => entries[1].photos.push(entries[0].photos[0])],
  ])('refuses a repeated %s ID', async (_kind, edit) => {
    expect(await getFailureReason(editManifest(archive, edit))).toBe('invalidData');
  });

  it('refuses a backup.json that is not JSON', async () => {
    const bytes = zipSync({ 'backup.json': strToU8('{"app":"starwend",') });

    expect(await getFailureReason(bytes)).toBe('invalidData');
  });

  it('refuses a backup.json in Latin-1 instead of garbling its text', async () => {
    const bytes = editArchive(archive, (files) => {
      files['backup.json'] = Buffer.from(Buffer.from(files['backup.json']).toString(), 'latin1');
    });

    expect(await getFailureReason(bytes)).toBe('invalidData');
  });
});

describe('damaged photos', () => {
  it('counts a photo that the zip lacks', async () => {
    const bytes = editArchive(archive, (files, [name]) => delete files[name]);

    expect((await openOnEmptyPhone(bytes)).damagedPhotoCount).toBe(1);
  });

  it('counts a photo whose bytes changed before it was zipped again', async () => {
    const bytes = editArchive(archive, (files, [name]) => files[name].reverse());

    expect((await openOnEmptyPhone(bytes)).damagedPhotoCount).toBe(1);
  });

  it('counts a photo whose zip header is overwritten', async () => {
    const bytes = archive.slice().fill(0, 0, 30);

    expect((await openOnEmptyPhone(bytes)).damagedPhotoCount).toBe(1);
  });
});

describe('limits', () => {
  const [photoName] = Object.keys(unzipSync(archive));

  it.each([
    ['backup.json', 'backup.json', MAX_MANIFEST_BYTE_COUNT],
    ['a photo', photoName, MAX_PHOTO_BYTE_COUNT],
  ])('refuses %s above its limit without reading it', async (_description, name, limit) => {
    const services = await createCoreServices();
    const bytes = zipSync(
      { ...unzipSync(archive), [name]: new Uint8Array(limit + 1) },
      { level: 0 },
    );

    await expect(openArchive(services, bytes)).rejects.toMatchObject({ reason: 'tooLarge' });

    expect(services.externalFiles.maxTransferByteCount).toBeLessThan(100_000);
  });
});
