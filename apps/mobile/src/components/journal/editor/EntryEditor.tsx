import { MAX_PHOTO_COUNT, type EntryEditorState, type EntryTarget } from '@starwend/core';
import { useEffect, useState } from 'react';

import { EditorFooter } from './EditorFooter';
import { EntryHeading, type EntryHeadingProps } from './EntryHeading';
import { NoteInput } from './NoteInput';
import { PhotoAccessDialog } from './PhotoAccessDialog';
import { PhotoField } from './PhotoField';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useEntryEditor } from '../../../hooks/useEntryEditor';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { DeleteEntryDialog } from '../DeleteEntryDialog';

export interface EntryEditorProps extends EntryHeadingProps {
  target: EntryTarget;
  initialState: EntryEditorState;
}

const NEW_ENTRY_WARNING = {
  title: 'Discard this entry?',
  message: "It hasn't been saved, so its note and photos will be lost.",
};
const SAVED_ENTRY_WARNING = {
  title: 'Discard your changes?',
  message: 'The entry keeps the note and photos it had.',
};

export function EntryEditor({ target, initialState, ...headingProps }: EntryEditorProps) {
  const { savedContent, draftContent } = initialState;
  const { content, photoImport, ...editor } = useEntryEditor(target, initialState);
  const closeScreen = useCloseScreen();
  const [deletionStep, setDeletionStep] = useState<'none' | 'confirming' | 'done'>('none');
  const isFinished = editor.isSaved || deletionStep === 'done';

  // An effect, so that the guard is off before the screen closes.
  useEffect(() => {
    if (isFinished) closeScreen();
  }, [closeScreen, isFinished]);

  return (
    <Screen
      footer={
        <EditorFooter
          error={editor.error}
          canAddPhoto={!photoImport.isPending && content.photoPaths.length < MAX_PHOTO_COUNT}
          canSave={!photoImport.isPending}
          isSaving={editor.isSaving}
          onAddPhoto={editor.addPhotos}
          onSave={editor.saveContent}
        />
      }
    >
      <ScreenHeader title={draftContent ? 'Restored draft' : 'Journal entry'} exit="close">
        {target.entryId !== null && (
          <IconButton
            label="Delete entry"
            icon="trash"
            onPress={() => setDeletionStep('confirming')}
          />
        )}
      </ScreenHeader>
      <ScreenScrollView>
        <EntryHeading {...headingProps} />
        <NoteInput
          value={content.text}
          autoFocus={target.entryId === null}
          onChangeText={editor.changeText}
        />
        <PhotoField
          paths={content.photoPaths}
          isImporting={photoImport.isPending}
          onAdd={editor.addPhotos}
          onRemove={editor.removePhoto}
        />
      </ScreenScrollView>
      <DiscardGuard
        {...(target.entryId === null ? NEW_ENTRY_WARNING : SAVED_ENTRY_WARNING)}
        hasChanges={editor.hasChanges && !isFinished}
        onDiscard={editor.discardDraft}
      />
      {photoImport.data?.failure === 'permissionDenied' && (
        <PhotoAccessDialog onClose={photoImport.reset} />
      )}
      {deletionStep === 'confirming' && target.entryId !== null && (
        <DeleteEntryDialog
          entryId={target.entryId}
          content={savedContent}
          onDeleted={() => setDeletionStep('done')}
          onCancel={() => setDeletionStep('none')}
        />
      )}
    </Screen>
  );
}
