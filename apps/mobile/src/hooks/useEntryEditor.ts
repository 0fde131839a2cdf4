import {
  discardEntryDraft,
  getEntryContentError,
  importPhotos,
  isSameEntryContent,
  loadEntryEditorState,
  saveEntry,
  setDraftPhotos,
  updateEntryDraft,
  type EntryContent,
  type EntryEditorState,
  type EntryTarget,
  type PhotoImportFailure,
} from '@starwend/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useId, useRef, useState } from 'react';

import { ENTRY_EDITOR_KEY, journalKeys, useJournalMutation } from './useJournal';
import { announceMessage } from '../lib/announce';
import { useServices } from '../providers/services';

const DRAFT_ERROR = "Couldn't keep a draft of this. Your phone may be out of space.";
const IMPORT_ERRORS: Partial<Record<PhotoImportFailure, string>> = {
  unreadable: "A photo couldn't be read, so it was left out.",
  diskFull: 'Your phone is out of space for photos. Free some up, then try again.',
};

/** Read for each mounted editor, and again only if the journal changed while it was covered. */
export function useEntryEditorState(target: EntryTarget) {
  const services = useServices();
  const editorId = useId();
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: [ENTRY_EDITOR_KEY, editorId, target],
    queryFn: () => loadEntryEditorState(services, target),
    enabled: isFocused,
    gcTime: 0,
  });
}

/** Holds the editor's content, and writes each change to the draft. */
export function useEntryEditor(
  target: EntryTarget,
  { savedContent, draftContent }: EntryEditorState,
) {
  const services = useServices();
  const queryClient = useQueryClient();
  const [content, setContent] = useState(draftContent ?? savedContent);
  const [actionError, setActionError] = useState<string>();
  // A second tap or a late autocorrection can arrive before the render that follows Save.
  const isClosingRef = useRef(false);
  const importAbortControllerRef = useRef<AbortController>(null);
  const contentError = getEntryContentError(content);

  const photoImport = useMutation({
    mutationFn: (signal: AbortSignal) => importPhotos(services, target, content.photoPaths, signal),
    onSuccess({ photoPaths, failure }) {
      setContent(({ text }) => ({ text, photoPaths }));
      setActionError(failure ? IMPORT_ERRORS[failure] : undefined);
    },
    meta: { errorMessage: "Couldn't add the photo. Your phone may be out of space." },
  });
  const save = useJournalMutation(
    () => saveEntry(services, target, content),
    "Couldn't save the entry. Your phone may be out of space.",
  );
  const discard = useJournalMutation(discardEntryDraft, "Couldn't discard the draft.");

  useEffect(() => {
    return () => {
      importAbortControllerRef.current?.abort();
      void queryClient.invalidateQueries({ queryKey: journalKeys.drafts });
    };
  }, [queryClient]);

  function changeContent(changes: Partial<EntryContent>, writeDraft: () => Promise<void>) {
    if (isClosingRef.current) return;
    setContent((current) => ({ ...current, ...changes }));
    writeDraft().then(
      () => setActionError(undefined),
      () => setActionError(DRAFT_ERROR),
    );
  }

  function changeText(text: string) {
    changeContent({ text }, () => updateEntryDraft(services, target, { text }));
  }

  function addPhotos() {
    if (isClosingRef.current) return;
    importAbortControllerRef.current = new AbortController();
    photoImport.mutate(importAbortControllerRef.current.signal);
  }

  function removePhoto(removedPath: string) {
    const photoPaths = content.photoPaths.filter((path) => path !== removedPath);
    changeContent({ photoPaths }, () => setDraftPhotos(services, target, photoPaths));
  }

  function saveContent() {
    setActionError(contentError);
    if (contentError !== undefined || isClosingRef.current) return;

    isClosingRef.current = true;
    save.mutate(undefined, {
      // A toast would cover the new entry at the bottom of the checkpoint's sheet.
      onSuccess: () => announceMessage('Entry saved'),
      onError() {
        isClosingRef.current = false;
      },
    });
  }

  function discardDraft() {
    isClosingRef.current = true;
    discard.mutate(target);
  }

  return {
    content,
    /** An empty entry is an error only once the user tries to save it. */
    error: content.text.trim() === '' ? actionError : (contentError ?? actionError),
    hasChanges: photoImport.isPending || !isSameEntryContent(content, savedContent),
    isSaving: save.isPending,
    isSaved: save.isSuccess,
    photoImport,
    addPhotos,
    changeText,
    discardDraft,
    removePhoto,
    saveContent,
  };
}
