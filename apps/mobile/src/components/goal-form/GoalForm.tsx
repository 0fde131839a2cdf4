import type { DraftField } from '@starwend/core';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { CheckpointListSection } from './CheckpointListSection';
import { DateRangeSection } from './DateRangeSection';
import { DraftTextField } from './DraftTextField';
import { OptionsSection } from './OptionsSection';
import { PlanButtons } from './PlanButtons';
import { RhythmSection } from './RhythmSection';
import { SaveControls } from './SaveControls';
import { DraftStoreContext } from '../../hooks/useDraft';
import { useInputSequence } from '../../hooks/useInputSequence';
import { announceMessage } from '../../lib/announce';
import { registerDraftStore, type DraftStore } from '../../lib/draft-store';
import { spacing } from '../../theme';
import {
  AnchoredScrollView,
  ScrollAnchor,
  type AnchoredScrollViewHandle,
} from '../ui/AnchoredScrollView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export interface GoalFormProps extends PropsWithChildren {
  title: string;
  store: DraftStore;
}

/**
 * `children` appear above the fields. Each section selects its own part of the draft and this
 * component selects none, so that typing renders only the field or the row that changed.
 */
export function GoalForm({ title, store, children }: GoalFormProps) {
  const scrollViewRef = useRef<AnchoredScrollViewHandle>(null);
  const [titleInputProps, destinationInputProps] = useInputSequence(2);

  useEffect(() => registerDraftStore(store), [store]);

  function showInvalidField(field: DraftField) {
    scrollViewRef.current?.scrollToAnchor(field);
    announceMessage('One of the fields needs a look first.');
  }

  function showList() {
    Keyboard.dismiss();
    scrollViewRef.current?.scrollToAnchor('rhythm');
  }

  return (
    <DraftStoreContext value={store}>
      <Screen footer={<SaveControls onInvalidField={showInvalidField} />}>
        <ScreenHeader title={title} exit="close" />
        <AnchoredScrollView ref={scrollViewRef}>
          {children}
          <ScrollAnchor name="title">
            <DraftTextField field="title" inputProps={titleInputProps} />
          </ScrollAnchor>
          <ScrollAnchor name="destination">
            <DraftTextField field="destination" inputProps={destinationInputProps} />
          </ScrollAnchor>
          <ScrollAnchor name="dates">
            <DateRangeSection />
          </ScrollAnchor>
          <ScrollAnchor name="rhythm" style={styles.rhythm}>
            <RhythmSection />
            <PlanButtons onShowList={showList} onInvalidField={showInvalidField} />
          </ScrollAnchor>
          <CheckpointListSection />
          <OptionsSection />
        </AnchoredScrollView>
      </Screen>
    </DraftStoreContext>
  );
}

const styles = StyleSheet.create({
  rhythm: { gap: spacing.sm },
});
