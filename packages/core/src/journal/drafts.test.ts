import { describe, expect, it } from 'vitest';

import {
  discardEntryDraft,
  listEntryDrafts,
  loadEntryEditorState,
  setDraftPhotos,
  updateEntryDraft,
} from './drafts';
import { importPhotos } from './photo-import';
import {
  createJournalServices,
  ENTRY_ID,
  NEW_ENTRY,
  SAVED_ENTRY,
} from '../../test/journal-fixture';

describe('entry drafts', () => {
  it('keeps the draft apart from the saved entry', async () => {
    const services = await createJournalServices([{ text: 'Saved' }]);

    await updateEntryDraft(services, SAVED_ENTRY, { text: 'Unsaved ' });

    expect(await loadEntryEditorState(services, SAVED_ENTRY)).toEqual({
      savedContent: { text: 'Saved', photoPaths: [] },
      draftContent: { text: 'Unsaved ', photoPaths: [] },
    });
  });

  it('keeps the draft of a new entry apart from that of a saved one', async () => {
    const services = await createJournalServices([{}]);

    await updateEntryDraft(services, SAVED_ENTRY, { text: 'Unsaved' });

    expect(await loadEntryEditorState(services, NEW_ENTRY)).toMatchObject({ draftContent: null });
  });

  it('keeps a note that is above the length limit', async () => {
    const services = await createJournalServices();
    const text = 'a'.repeat(6000);

    await updateEntryDraft(services, NEW_ENTRY, { text });

    expect(await listEntryDrafts(services)).toMatchObject([{ text }]);
  });

  it('deletes the draft once it equals the saved entry again', async () => {
    const services = await createJournalServices([{ text: 'Saved' }]);
    await updateEntryDraft(services, SAVED_ENTRY, { text: 'Unsaved' });

    await updateEntryDraft(services, SAVED_ENTRY, { text: 'Saved' });

    expect(await listEntryDrafts(services)).toEqual([]);
  });

  it('keeps both the text and the photo when typing overlaps an import', async () => {
    const services = await createJournalServices();
    services.photoPicker.selectedUris = ['a.jpg'];

    const [{ photoPaths }] = await Promise.all([
      importPhotos(services, NEW_ENTRY, []),
      updateEntryDraft(services, NEW_ENTRY, { text: 'Frost' }),
    ]);

    expect(await listEntryDrafts(services)).toMatchObject([{ text: 'Frost', photoPaths }]);
  });

  it('deletes the file of an unsaved photo when it is removed', async () => {
    const services = await createJournalServices();
    services.photoPicker.selectedUris = ['a.jpg'];
    await importPhotos(services, NEW_ENTRY, []);

    await setDraftPhotos(services, NEW_ENTRY, []);

    expect(services.fileStore.files.size).toBe(0);
  });

  it('leaves exactly the saved photos after a discard', async () => {
    const services = await createJournalServices([{ photoCount: 2 }]);
    const savedPaths = [...services.fileStore.files.keys()];
    services.photoPicker.selectedUris = ['a.jpg'];
    await setDraftPhotos(services, SAVED_ENTRY, []);
    await importPhotos(services, SAVED_ENTRY, []);

    await discardEntryDraft(services, SAVED_ENTRY);

    expect([...services.fileStore.files.keys()]).toEqual(savedPaths);
  });

  it('finds no editor state for an entry of another checkpoint', async () => {
    const services = await createJournalServices([{}]);
    const target = { checkpointId: services.createId(), entryId: ENTRY_ID };

    expect(await loadEntryEditorState(services, target)).toBeNull();
  });

  it('lists no draft of an archived goal', async () => {
    const services = await createJournalServices([], { status: 'archived' });
    await updateEntryDraft(services, NEW_ENTRY, { text: 'Frost' });

    expect(await listEntryDrafts(services)).toEqual([]);
  });
});
