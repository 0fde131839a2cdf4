import { isDeepStrictEqual } from 'node:util';

import { expect } from 'vitest';

import { readPhotos, type ModelContent } from './model';
import type { GoalContext, Operations } from './operation';
import * as core from '../../src';

/** Picks what the user opens in the editor: a draft, a saved entry or a new entry. */
function pickEditor({ services, model, random, checkpoint }: GoalContext) {
  const candidates = [model.drafts, model.entries, [checkpoint]].filter(({ length }) => length > 0);
  const { id } = random.pickItem<{ id: string }>(random.pickItem(candidates));
  const entry = model.entries.find((candidate) => candidate.id === id);
  const target = { checkpointId: entry?.checkpointId ?? id, entryId: entry?.id ?? null };
  const goalId = model.checkpoints.find((other) => other.id === target.checkpointId)?.goalId;
  const savedContent = { text: entry?.text ?? '', photos: entry?.photos ?? [] };
  const { text, photos } = model.drafts.find((draft) => draft.id === id) ?? savedContent;

  return {
    target,
    entry,
    content: { text, photos },
    isReadOnly: model.goals.some((goal) => goal.id === goalId && goal.isArchived),
    async loadContent(): Promise<core.EntryContent> {
      const state = await core.loadEntryEditorState(services, target);
      if (!state) throw new Error(`No entry matches target ${JSON.stringify(target)}`);
      return state.draftContent ?? state.savedContent;
    },
    /** The model has a draft only while its content differs from the saved entry. */
    setModelDraft(content: ModelContent = savedContent) {
      model.drafts = model.drafts.filter((draft) => draft.id !== id);
      if (!isDeepStrictEqual(content, savedContent)) model.drafts.push({ ...content, id });
    },
  };
}

export const journalOperations: Operations<GoalContext> = {
  editDraftText: (context) => ({
    async run() {
      const editor = pickEditor(context);
      const text = context.random.getBoolean(0.9) ? context.random.getText() : 'a'.repeat(5001);
      await core.updateEntryDraft(context.services, editor.target, { text });
      editor.setModelDraft({ ...editor.content, text });
    },
  }),

  importPhotos: (context) => ({
    async run() {
      const { services, random } = context;
      const editor = pickEditor(context);
      const selectedUris = Array.from({ length: random.getInteger(1, 4) }, random.getText);
      services.photoPicker.selectedUris = selectedUris;

      const { photoPaths } = await editor.loadContent();
      const result = await core.importPhotos(services, editor.target, photoPaths);

      // After a failure, the draft keeps the photos that could be stored.
      const photos = readPhotos(services, result.photoPaths);
      const expectedPhotos = [...editor.content.photos, ...selectedUris].slice(0, 3);
      if (!result.failure) expect(photos).toEqual(expectedPhotos);
      editor.setModelDraft({ ...editor.content, photos });
    },
  }),

  removePhoto: (context) => ({
    async run() {
      const editor = pickEditor(context);
      const { photoPaths } = await editor.loadContent();
      await core.setDraftPhotos(context.services, editor.target, photoPaths.slice(1));
      editor.setModelDraft({ ...editor.content, photos: editor.content.photos.slice(1) });
    },
  }),

  discardDraft: (context) => ({
    async run() {
      const editor = pickEditor(context);
      await core.discardEntryDraft(context.services, editor.target);
      editor.setModelDraft();
    },
  }),

  saveEntry(context) {
    const { services, model } = context;
    const editor = pickEditor(context);
    const { content, entry, target } = editor;
    const isEmpty = content.text === '' && content.photos.length === 0;
    return {
      isInvalid: editor.isReadOnly || isEmpty || content.text.length > 5000,
      async run() {
        const id = await core.saveEntry(services, target, await editor.loadContent());
        const { checkpointId } = target;
        if (entry) Object.assign(entry, content);
        else model.entries.push({ ...content, id, checkpointId, collapsed: false });
        editor.setModelDraft();
      },
    };
  },

  deleteEntry(context) {
    const { services, model } = context;
    const { entry, isReadOnly } = pickEditor(context);
    return {
      isInvalid: entry !== undefined && isReadOnly,
      async run() {
        await core.deleteEntry(services, entry?.id ?? services.createId());
        model.entries = model.entries.filter((other) => other !== entry);
      },
    };
  },

  toggleEntryCollapsed: ({ services, model: { entries }, random }) => ({
    async run() {
      if (entries.length === 0) return;
      const entry = random.pickItem(entries);
      entry.collapsed = !entry.collapsed;
      await core.setEntryCollapsed(services, entry.id, entry.collapsed);
    },
  }),
};
