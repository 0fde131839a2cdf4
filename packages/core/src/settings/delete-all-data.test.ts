import { describe, expect, it, vi } from 'vitest';

import { setCloudConsent } from './cloud-consent';
import { deleteAllData } from './delete-all-data';
import { DEFAULT_SETTINGS } from './schema';
import { loadSettings, updateSettings } from './storage';
import { loadDataSet } from '../../test/data-set';
import { buildGoal } from '../../test/goal-builders';
import { createReminderServices } from '../../test/reminder-services';
import * as tables from '../db/tables';
import { reconcileReminders } from '../reminders';

const PRIVATE_TEXT = 'private text';

async function createPopulatedServices() {
  const services = await createReminderServices();
  const goal = buildGoal({ title: PRIVATE_TEXT, remindersEnabled: true });
  const { id: checkpointId } = goal.checkpoints[0];
  const entries = Array.from({ length: 200 }, (_, index) => ({
    checkpointId,
    text: PRIVATE_TEXT.repeat(index + 1),
    createdAt: goal.createdAt,
    photoCount: index === 0 ? 2 : 0,
  }));
  await loadDataSet(services, { goals: [goal], entries });
  await services.database.runTransaction((session) =>
    session.insert(tables.journalDraftTable).values({
      id: checkpointId,
      checkpointId,
      text: PRIVATE_TEXT,
      photoPaths: [],
      updatedAt: goal.createdAt,
    }),
  );
  await updateSettings(services, { dailyReminderOn: true, soundOn: false });
  await setCloudConsent(services, true);
  await reconcileReminders(services);
  services.notifier.fireNotification(services.notifier.scheduled[1].id);
  return services;
}

function countRows({ database }) {
  return database.runQuery(async (session) => {
    let rowCount = 0;
    for (const table of Object.values(tables)) rowCount += await session.$count(table);
    return rowCount;
  });
}

describe('deleteAllData', () => {
  it('empties every table', async () => {
    const services = await createPopulatedServices();

    await deleteAllData(services);

    expect(await countRows(services)).toBe(0);
  });

  it('leaves no deleted text in the database file', async () => {
    const services = await createPopulatedServices();

    await deleteAllData(services);

    expect(Buffer.from(services.connection.exportFile()).includes(PRIVATE_TEXT)).toBe(false);
  });

  it('leaves no free page in the database file', async () => {
    const services = await createPopulatedServices();

    await deleteAllData(services);

    expect(await services.connection.executeStatement('PRAGMA freelist_count', [])).toEqual([[0]]);
  });

  it('uses a journal that SQLite deletes on commit', async () => {
    const { connection } = await createReminderServices();

    expect(await connection.executeStatement('PRAGMA journal_mode', [])).toEqual([['delete']]);
  });

  it('deletes photo files and cached images', async () => {
    const services = await createPopulatedServices();

    await deleteAllData(services);

    expect(services.fileStore.files.size).toBe(0);
    expect(services.fileStore.cacheClearCount).toBe(1);
  });

  it('removes pending and delivered notifications', async () => {
    const services = await createPopulatedServices();

    await deleteAllData(services);

    expect(services.notifier).toMatchObject({ scheduled: [], delivered: [] });
  });

  it('restores the default settings', async () => {
    const services = await createPopulatedServices();

    await deleteAllData(services);

    expect(await loadSettings(services)).toMatchObject(DEFAULT_SETTINGS);
  });

  it('creates a new installId', async () => {
    const services = await createPopulatedServices();
    const { installId } = await loadSettings(services);

    await deleteAllData(services);

    expect((await loadSettings(services)).installId).not.toBe(installId);
  });

  it('changes nothing when the rows cannot be deleted', async () => {
    const services = await createPopulatedServices();
    const rowCount = await countRows(services);
    services.connection.setFailureCondition((sql) => sql === 'COMMIT');

    await expect(deleteAllData(services)).rejects.toThrow();

    expect(await countRows(services)).toBe(rowCount);
    expect(services.fileStore.files.size).toBe(2);
    expect(await loadSettings(services)).toMatchObject({ soundOn: false });
  });

  it('fails when a photo file cannot be deleted', async () => {
    const services = await createPopulatedServices();
    vi.spyOn(services.fileStore, 'deleteFile').mockRejectedValue(new Error('EIO'));

    await expect(deleteAllData(services)).rejects.toThrow('2 files remain in photos');
  });

  it('finishes the other steps when one of them fails', async () => {
    const services = await createPopulatedServices();
    vi.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('EIO'));

    await expect(deleteAllData(services)).rejects.toThrow('EIO');

    expect(services.notifier).toMatchObject({ scheduled: [], delivered: [] });
  });
});
