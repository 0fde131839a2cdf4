import type { GoalDraft } from '@starwend/core';
import { createStore, type StoreApi } from 'zustand';

interface DraftState {
  draft: GoalDraft;
  /** Blank fields show their errors only after the user has tried to continue. */
  isSubmitted: boolean;
  updateDraft: (transform: (draft: GoalDraft) => GoalDraft) => void;
}

export type DraftStore = StoreApi<DraftState>;

/** Each goal form has its own store, because a link or a reminder can lead to a second form. */
export function createDraftStore(initialDraft: GoalDraft): DraftStore {
  return createStore((set) => ({
    draft: initialDraft,
    isSubmitted: false,
    updateDraft: (transform) => set(({ draft }) => ({ draft: transform(draft) })),
  }));
}

const openStores = new Set<DraftStore>();

/** Shares `store` with the screens that open above its form. Returns the unregister function. */
export function registerDraftStore(store: DraftStore): () => void {
  openStores.add(store);
  return () => openStores.delete(store);
}

/** Returns the store of the topmost goal form, or `undefined` if no form is open. */
export function getActiveDraftStore(): DraftStore | undefined {
  return [...openStores].at(-1);
}
