import {
  addListItems,
  getListTextError,
  parseCheckpointList,
  reviewListItems,
  type ListItem,
} from '@starwend/core';
import { useRef, useState } from 'react';

import { ListReview } from './ListReview';
import { ListTextInput } from './ListTextInput';
import { useDraftContext, useDraftStore, useUpdateDraft } from '../../../hooks/useDraft';
import { useScreenExit } from '../../../hooks/useScreenExit';
import { formatCount } from '../../../lib/formatters';
import { PlanPathPreview } from '../../planner/PlanPathPreview';
import { AnchoredScrollView, type AnchoredScrollViewHandle } from '../../ui/AnchoredScrollView';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { FieldError } from '../../ui/FieldError';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function PasteListForm() {
  // The review compares against the draft as it was before the items were added to it.
  const [draft] = useState(useDraftStore().getState().draft);
  const updateDraft = useUpdateDraft();
  const context = useDraftContext();
  const { isExiting, exitScreen } = useScreenExit();
  const scrollViewRef = useRef<AnchoredScrollViewHandle>(null);
  const [step, setStep] = useState<'input' | 'review'>('input');
  const [text, setText] = useState('');
  const [textError, setTextError] = useState<string>();
  const [items, setItems] = useState<ListItem[]>([]);
  const reviewedItems = reviewListItems(draft, items);
  const errorCount = reviewedItems.filter(({ error }) => error).length;
  const isReviewing = step === 'review' && items.length > 0;

  function changeText(nextText: string) {
    setText(nextText);
    setTextError(undefined);
    setItems([]);
  }

  function openReview() {
    const error = getListTextError(text);
    setTextError(error);
    if (error) return;
    // Unchanged text keeps the edits of an earlier review.
    if (items.length === 0) setItems(parseCheckpointList(text));
    setStep('review');
  }

  function addItems() {
    const invalidIndex = reviewedItems.findIndex(({ error }) => error);
    if (invalidIndex >= 0) {
      scrollViewRef.current?.scrollToAnchor(`item:${invalidIndex}`);
      return;
    }
    updateDraft((currentDraft) => addListItems(currentDraft, items, context));
    exitScreen();
  }

  const footer = isReviewing ? (
    <>
      {errorCount > 0 && (
        <FieldError
          message={`${formatCount(errorCount, 'line needs', 'lines need')} a look first.`}
        />
      )}
      <ButtonRow>
        <Button label="Edit text" variant="secondary" onPress={() => setStep('input')} />
        <Button label="Add to goal" isBusy={isExiting} onPress={addItems} />
      </ButtonRow>
    </>
  ) : (
    <Button label="Preview list" onPress={openReview} />
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Paste a list" exit="close" />
      <AnchoredScrollView ref={scrollViewRef}>
        {isReviewing ? (
          <>
            <PlanPathPreview checkpointCount={draft.checkpoints.length + items.length} />
            <ListReview reviewedItems={reviewedItems} setItems={setItems} />
          </>
        ) : (
          <ListTextInput text={text} error={textError} onChange={changeText} />
        )}
      </AnchoredScrollView>
      <DiscardGuard
        title="Discard this list?"
        message="Its lines haven't been added to your goal."
        hasChanges={text.trim() !== '' && !isExiting}
      />
    </Screen>
  );
}
