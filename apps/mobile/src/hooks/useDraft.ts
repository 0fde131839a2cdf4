import type { DraftContext, GoalDraft } from '@starwend/core';
import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { DraftStore } from '../lib/draft-store';
import { useToday } from '../providers/CalendarProvider';
import { useServices } from '../providers/services';
import { useRequiredContext } from '../providers/useRequiredContext';

export const DraftStoreContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  return useRequiredContext(DraftStoreContext, 'DraftStoreContext');
}

/** The component renders again only if the selection changes by shallow comparison. */
export function useDraft<Selection>(selector: (draft: GoalDraft) => Selection): Selection {
  const selectStable = useShallow(selector);
  return useStore(useDraftStore(), ({ draft }) => selectStable(draft));
}

export function useUpdateDraft() {
  return useStore(useDraftStore(), ({ updateDraft }) => updateDraft);
}

/** Returns `getError(text)`, unless `text` is blank and the user has not yet tried to continue. */
export function useVisibleError(
  text: string,
  getError: (text: string) => string | undefined,
): string | undefined {
  const isVisible = useStore(
    useDraftStore(),
    ({ isSubmitted }) => isSubmitted || text.trim() !== '',
  );
  return isVisible ? getError(text) : undefined;
}

export function useDraftContext(): DraftContext {
  return { createId: useServices().createId, today: useToday() };
}
