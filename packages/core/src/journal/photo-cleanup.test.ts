import { beforeEach, describe, expect, it, vi } from 'vitest';

import { updateEntryDraft } from './drafts';
import { deleteOrphanedFiles, runWithPhotoCleanup } from './photo-cleanup';
import { createJournalServices, NEW_ENTRY } from '../../test/journal-fixture';

const UNREFERENCED_PATH = 'photos/unreferenced.jpg';

let services;
let savedPath;

beforeEach(async () => {
  services = await createJournalServices([{ photoCount: 1 }]);
  [savedPath] = services.fileStore.files.keys();
  await services.fileStore.writeFile(UNREFERENCED_PATH, Uint8Array.of(1));
});

describe('deleteOrphanedFiles', () => {
  it('deletes only the file that no row references', async () => {
    await deleteOrphanedFiles(services);

    expect([...services.fileStore.files.keys()]).toEqual([savedPath]);
  });

  it('keeps a file that only a draft references', async () => {
    await updateEntryDraft(services, NEW_ENTRY, { photoPaths: [UNREFERENCED_PATH] });

    await deleteOrphanedFiles(services);

    expect(services.fileStore.files.size).toBe(2);
  });

  it.each(['photo_stamps', 'journal_drafts'])(
    'deletes nothing when the read of %s fails',
    async (tableName) => {
      services.connection.setFailureCondition((sql) => sql.includes(tableName));

      await deleteOrphanedFiles(services);

      expect(services.fileStore.files.size).toBe(2);
    },
  );

  it('clears the cache, which holds the copies of an interrupted import or backup', async () => {
    await deleteOrphanedFiles(services);

    expect(services.fileStore.cacheClearCount).toBe(1);
  });
});

describe('runWithPhotoCleanup', () => {
  it("returns the operation's result when a file cannot be deleted", async () => {
    vi.spyOn(services.fileStore, 'deleteFile').mockRejectedValue(new Error('EIO'));

    expect(await runWithPhotoCleanup(services, async () => 'result')).toBe('result');
  });

  it('keeps a file whose row is written after another cleanup was requested', async () => {
    const write = runWithPhotoCleanup(services, async () => {
      await new Promise(setImmediate);
      await updateEntryDraft(services, NEW_ENTRY, { photoPaths: [UNREFERENCED_PATH] });
    });

    await Promise.all([write, deleteOrphanedFiles(services)]);

    expect(services.fileStore.files.size).toBe(2);
  });
});
