import { beforeEach, describe, expect, it, vi } from 'vitest';

import { listEntryDrafts } from './drafts';
import { importPhotos } from './photo-import';
import { createJournalServices, NEW_ENTRY } from '../../test/journal-fixture';

let services;

beforeEach(async () => {
  services = await createJournalServices();
  services.photoPicker.selectedUris = ['a.jpg', 'b.jpg'];
});

function readSourceUris(photoPaths) {
  return photoPaths.map((path) => new TextDecoder().decode(services.fileStore.files.get(path)));
}

describe('importPhotos', () => {
  it('stores the picked photos in the order picked', async () => {
    const { photoPaths } = await importPhotos(services, NEW_ENTRY, []);

    expect(readSourceUris(photoPaths)).toEqual(['a.jpg', 'b.jpg']);
  });

  it('encodes each photo at 2048 pixels or fewer', async () => {
    const encodePhoto = vi.spyOn(services.photoPicker, 'encodePhoto');

    await importPhotos(services, NEW_ENTRY, []);

    expect(encodePhoto).toHaveBeenCalledWith('a.jpg', 2048);
  });

  it('stops at three photos when the picker ignores the limit', async () => {
    const firstImport = await importPhotos(services, NEW_ENTRY, []);

    const { photoPaths } = await importPhotos(services, NEW_ENTRY, firstImport.photoPaths);

    expect(readSourceUris(photoPaths)).toEqual(['a.jpg', 'b.jpg', 'a.jpg']);
  });

  it('does not open the picker when access is denied', async () => {
    services.photoPicker.permissionStatus = 'denied';
    const pickPhotos = vi.spyOn(services.photoPicker, 'pickPhotos');

    const { failure } = await importPhotos(services, NEW_ENTRY, []);

    expect(failure).toBe('permissionDenied');
    expect(pickPhotos).not.toHaveBeenCalled();
  });

  it('reports no failure when the user cancels', async () => {
    services.photoPicker.selectedUris = [];

    expect(await importPhotos(services, NEW_ENTRY, [])).toEqual({ photoPaths: [], failure: null });
  });

  it('skips an unreadable photo and keeps the next one', async () => {
    services.photoPicker.unreadableUris = ['a.jpg'];

    const { photoPaths, failure } = await importPhotos(services, NEW_ENTRY, []);

    expect(failure).toBe('unreadable');
    expect(readSourceUris(photoPaths)).toEqual(['b.jpg']);
  });

  it('reports a full disk when the picker cannot write its copy', async () => {
    services.fileStore.freeByteCount = 0;
    vi.spyOn(services.photoPicker, 'pickPhotos').mockRejectedValue(new Error('ENOSPC'));

    expect(await importPhotos(services, NEW_ENTRY, [])).toMatchObject({ failure: 'diskFull' });
  });

  it('leaves no file and no draft when the row cannot be written', async () => {
    services.connection.setFailureCondition((sql) => sql.startsWith('insert'));

    await expect(importPhotos(services, NEW_ENTRY, [])).rejects.toThrow('journal_drafts');

    expect(services.fileStore.files.size).toBe(0);
    expect(await listEntryDrafts(services)).toEqual([]);
  });

  it.each([
    ['succeeds', Number.MAX_SAFE_INTEGER],
    ['fails', 0],
  ])("deletes the picker's copies when it %s", async (_outcome, freeByteCount) => {
    services.fileStore.freeByteCount = freeByteCount;

    await importPhotos(services, NEW_ENTRY, []);

    expect(services.photoPicker.temporaryUris).toEqual([]);
  });
});
