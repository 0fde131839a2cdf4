export * from './counts';
export {
  discardEntryDraft,
  listEntryDrafts,
  loadEntryEditorState,
  setDraftPhotos,
  updateEntryDraft,
  type EntryEditorState,
} from './drafts';
export * from './entries';
export * from './pages';
export * from './photo-cleanup';
export * from './photo-import';
export * from './schema';
export { createSearchExcerpt } from './search-terms';
export { listCheckpointEntries } from './storage';
