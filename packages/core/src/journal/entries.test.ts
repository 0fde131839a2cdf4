import { describe, expect, it } from 'vitest';

import { countGoalEntries } from './counts';
import { listEntryDrafts, updateEntryDraft } from './drafts';
import { deleteEntry, saveEntry, setEntryCollapsed } from './entries';
import { createPhotoPath } from './schema';
import { listCheckpointEntries } from './storage';
import {
  CHECKPOINT_ID,
  createJournalServices,
  ENTRY_ID,
  GOAL_ID,
  NEW_ENTRY,
  SAVED_ENTRY,
} from '../../test/journal-fixture';

describe('saveEntry', () => {
  it('stores the trimmed note with the current time', async () => {
    const services = await createJournalServices();

    await saveEntry(services, NEW_ENTRY, { text: '  Frost\n', photoPaths: [] });

    expect(await listCheckpointEntries(services, CHECKPOINT_ID)).toMatchObject([
      { text: 'Frost', collapsed: false, createdAt: '2025-01-01T12:00:00.000Z' },
    ]);
  });

  it('accepts 5,000 characters outside the BMP', async () => {
    const services = await createJournalServices();
    const text = '🏃'.repeat(5000);

    await saveEntry(services, NEW_ENTRY, { text, photoPaths: [] });

    expect(await listCheckpointEntries(services, CHECKPOINT_ID)).toMatchObject([{ text }]);
  });

  it.each([
    ['no note and no photo', { text: ' \n', photoPaths: [] }],
    ['5,001 characters', { text: 'a'.repeat(5001), photoPaths: [] }],
    ['four photos', { text: '', photoPaths: Array(4).fill(createPhotoPath(ENTRY_ID)) }],
    ['a path outside the photo directory', { text: '', photoPaths: ['../starwend.db'] }],
  ])('refuses an entry with %s', async (_description, content) => {
    const services = await createJournalServices();

    await expect(saveEntry(services, NEW_ENTRY, content)).rejects.toHaveProperty(
      'name',
      'ZodError',
    );
  });

  it('keeps createdAt and collapsed when it replaces an entry', async () => {
    const services = await createJournalServices([{ collapsed: true }]);

    await saveEntry(services, SAVED_ENTRY, { text: 'Edited', photoPaths: [] });

    expect(await listCheckpointEntries(services, CHECKPOINT_ID)).toMatchObject([
      {
        text: 'Edited',
        collapsed: true,
        createdAt: '2025-01-01T10:00:00.000Z',
        updatedAt: '2025-01-01T12:00:00.000Z',
      },
    ]);
  });

  it('stores photos in the given order', async () => {
    const services = await createJournalServices([{ photoCount: 3 }]);
    const photoPaths = [...services.fileStore.files.keys()].reverse();

    await saveEntry(services, SAVED_ENTRY, { text: '', photoPaths });

    expect(await listCheckpointEntries(services, CHECKPOINT_ID)).toMatchObject([{ photoPaths }]);
  });

  it('deletes the file of a removed photo', async () => {
    const services = await createJournalServices([{ photoCount: 3 }]);
    const photoPaths = [...services.fileStore.files.keys()].slice(1);

    await saveEntry(services, SAVED_ENTRY, { text: '', photoPaths });

    expect([...services.fileStore.files.keys()]).toEqual(photoPaths);
  });

  it('deletes the draft', async () => {
    const services = await createJournalServices();
    await updateEntryDraft(services, NEW_ENTRY, { text: 'Frost' });

    await saveEntry(services, NEW_ENTRY, { text: 'Frost', photoPaths: [] });

    expect(await listEntryDrafts(services)).toEqual([]);
  });

  it('leaves the entry and its files unchanged when a photo row cannot be written', async () => {
    const services = await createJournalServices([{ text: 'Frost', photoCount: 2 }]);
    const photoPaths = [...services.fileStore.files.keys()];
    services.connection.setFailureCondition((sql) => sql.startsWith('insert into "photo_stamps"'));

    const result = saveEntry(services, SAVED_ENTRY, { text: '', photoPaths: photoPaths.slice(1) });

    await expect(result).rejects.toThrow('photo_stamps');
    expect(await listCheckpointEntries(services, CHECKPOINT_ID)).toMatchObject([
      { text: 'Frost', photoPaths },
    ]);
    expect([...services.fileStore.files.keys()]).toEqual(photoPaths);
  });

  it('refuses an entry in an archived goal', async () => {
    const services = await createJournalServices([], { status: 'archived' });

    const result = saveEntry(services, NEW_ENTRY, { text: 'Frost', photoPaths: [] });

    await expect(result).rejects.toThrow('read-only');
  });
});

describe('deleteEntry', () => {
  it('deletes the files of that entry only', async () => {
    const services = await createJournalServices([{ photoCount: 2 }, { photoCount: 1 }]);

    await deleteEntry(services, ENTRY_ID);

    expect(await listCheckpointEntries(services, CHECKPOINT_ID)).toMatchObject([
      { text: 'Note 2', photoPaths: [...services.fileStore.files.keys()] },
    ]);
  });

  it('keeps the files when the row cannot be deleted', async () => {
    const services = await createJournalServices([{ photoCount: 2 }]);
    services.connection.setFailureCondition((sql) => sql.startsWith('delete'));

    await expect(deleteEntry(services, ENTRY_ID)).rejects.toThrow('journal_entries');

    expect(services.fileStore.files.size).toBe(2);
  });

  it('refuses an entry in an archived goal', async () => {
    const services = await createJournalServices([{}], { status: 'archived' });

    await expect(deleteEntry(services, ENTRY_ID)).rejects.toThrow('read-only');
  });
});

describe('setEntryCollapsed', () => {
  it('leaves updatedAt unchanged', async () => {
    const services = await createJournalServices([{}]);

    await setEntryCollapsed(services, ENTRY_ID, true);

    expect(await listCheckpointEntries(services, CHECKPOINT_ID)).toMatchObject([
      { collapsed: true, updatedAt: '2025-01-01T10:00:00.000Z' },
    ]);
  });
});

describe('countGoalEntries', () => {
  it('counts an entry once however many photos it has', async () => {
    const services = await createJournalServices([{ photoCount: 3 }, {}]);
    const expected = { entryCount: 2, photoCount: 3 };

    expect(await countGoalEntries(services, GOAL_ID)).toEqual({
      ...expected,
      byCheckpointId: { [CHECKPOINT_ID]: expected },
    });
  });
});
