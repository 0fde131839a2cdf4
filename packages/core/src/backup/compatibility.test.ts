// The fixtures stand for files that users already have. Never regenerate them: add new ones.
import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { importArchive, readUserData } from '../../test/backup-archives';
import { createCoreServices } from '../../test/core-services';
import { journalDraftTable } from '../db/tables';
import { loadSettings } from '../settings';

function readFixture(name) {
  return new Uint8Array(readFileSync(new URL(`../../test/fixtures/${name}`, import.meta.url)));
}

async function restoreFixture(name) {
  const services = await createCoreServices();
  await importArchive(services, readFixture(name));
  return services;
}

function openDatabaseFixture(name) {
  return createCoreServices(readFixture(name));
}

describe.each([
  ['backup-v1.zip', restoreFixture],
  ['backup-v1-zip64.zip', restoreFixture],
  ['database-v1.sqlite', openDatabaseFixture],
])('%s', (name, openFixture) => {
  it('gives its goals and checkpoints', async () => {
    const { goals } = await readUserData(await openFixture(name));

    expect(goals).toMatchObject([
      {
        title: 'Run a half marathon',
        destination: 'Cross the finish line in spring, smiling.',
        startDate: '2025-01-01',
        targetDate: '2025-03-31',
        status: 'active',
        remindersEnabled: true,
        checkpoints: [
          { title: 'Run 5 km', dueDate: '2025-02-01', completedAt: '2025-01-30T08:40:00.000Z' },
          { title: 'Run 10 km', dueDate: '2025-03-01', status: 'pending', source: 'ai' },
          { title: 'Race day', dueDate: '2025-03-31', status: 'pending', source: 'generated' },
        ],
      },
      { title: '日本語を学ぶ 🌸', status: 'completed', rhythmUnit: 'week', rhythmInterval: 2 },
      { title: 'Write a novel', status: 'archived', color: 'violet' },
    ]);
  });

  it('gives its entries', async () => {
    const { entries } = await readUserData(await openFixture(name));

    expect(entries).toMatchObject([
      { text: 'できた！', collapsed: true, createdAt: '2025-01-14T19:05:00.000Z' },
      { text: 'Frost on the river path.\nCafé afterwards ☕', collapsed: false },
      { text: '' },
    ]);
  });

  it('gives each entry its photo rows', async () => {
    const { entries, photos } = await readUserData(await openFixture(name));

    const photoCounts = entries.map(
      ({ id }) => photos.filter(({ entryId }) => entryId === id).length,
    );

    expect(photoCounts).toEqual([0, 2, 1]);
  });
});

describe.each(['backup-v1.zip', 'backup-v1-zip64.zip'])('restoring %s', (name) => {
  it('writes the original photo bytes', async () => {
    const { fileStore } = await restoreFixture(name);

    const checksums = [...fileStore.files.values()].map((bytes) => crc32(bytes));

    expect(checksums).toEqual([0xe0291a69, 0xbc296c55, 0x82b11a81]);
  });

  it('stores the preferences', async () => {
    const settings = await loadSettings(await restoreFixture(name));

    expect(settings).toMatchObject({ dailyReminderOn: true, dailyTime: '07:30', soundOn: false });
  });
});

describe('migrating database-v1.sqlite', () => {
  it('keeps the unsaved journal draft', async () => {
    const { database } = await openDatabaseFixture('database-v1.sqlite');

    const drafts = await database.runQuery((session) => session.select().from(journalDraftTable));

    expect(drafts).toMatchObject([{ text: 'Pack the night before' }]);
  });
});
