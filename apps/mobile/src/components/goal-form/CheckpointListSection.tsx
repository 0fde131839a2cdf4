import { addDraftCheckpoint, getListError, MAX_CHECKPOINT_COUNT } from '@starwend/core';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { DraftCheckpointRow } from './DraftCheckpointRow';
import { DraftPathPreview } from './DraftPathPreview';
import { useDraft, useDraftContext, useUpdateDraft } from '../../hooks/useDraft';
import { useInputSequence } from '../../hooks/useInputSequence';
import { colors, spacing } from '../../theme';
import { ScrollAnchor } from '../ui/AnchoredScrollView';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FieldError } from '../ui/FieldError';
import { ListGroup } from '../ui/ListGroup';

const DONE_FOOTNOTE =
  'Lit checkpoints are part of your history. To move or remove one, mark it as not done first.';

export function CheckpointListSection() {
  const checkpointIds = useDraft(({ checkpoints }) => checkpoints.map(({ id }) => id));
  const { isListUntouched, hasDoneCheckpoint, error } = useDraft((draft) => ({
    isListUntouched: draft.isListUntouched,
    hasDoneCheckpoint: draft.checkpoints.some(({ status }) => status === 'done'),
    error: getListError(draft),
  }));
  const inputSequence = useInputSequence(checkpointIds.length);
  const updateDraft = useUpdateDraft();
  const context = useDraftContext();
  const isFull = checkpointIds.length >= MAX_CHECKPOINT_COUNT;

  return (
    <View style={styles.section}>
      <DraftPathPreview />
      {isListUntouched && (
        <AppText variant="small" color={colors.textMuted} align="center">
          A preview of your stars. Generate checkpoints to name them now, or leave that for later.
        </AppText>
      )}
      {checkpointIds.length > 0 && (
        <ListGroup footnote={hasDoneCheckpoint ? DONE_FOOTNOTE : undefined}>
          {checkpointIds.map((id, index) => (
            <DraftCheckpointRow key={id} index={index} inputProps={inputSequence[index]} />
          ))}
        </ListGroup>
      )}
      <ScrollAnchor name="list" style={styles.section}>
        <FieldError message={error} />
        {isFull && error === undefined && (
          <AppText variant="small" color={colors.textMuted} align="center">
            This goal is full, at {MAX_CHECKPOINT_COUNT} checkpoints.
          </AppText>
        )}
        <ButtonRow>
          <Button
            label="Add checkpoint"
            icon="plus"
            variant="secondary"
            size="compact"
            disabled={isFull}
            onPress={() => updateDraft((draft) => addDraftCheckpoint(draft, context))}
          />
          <Button
            label="Paste a list"
            icon="clipboard-list"
            variant="secondary"
            size="compact"
            disabled={isFull}
            onPress={() => router.navigate('/draft/paste')}
          />
        </ButtonRow>
      </ScrollAnchor>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
