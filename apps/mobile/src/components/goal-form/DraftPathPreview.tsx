import { generateCheckpointDates, getCheckpointState } from '@starwend/core';
import { StyleSheet } from 'react-native';

import { useDraft } from '../../hooks/useDraft';
import { useToday } from '../../providers/CalendarProvider';
import { spacing } from '../../theme';
import { CheckpointPathPreview } from '../checkpoint-path/CheckpointPathPreview';

/** An untouched list is drawn with the checkpoints that saving would generate. */
export function DraftPathPreview() {
  const today = useToday();
  const { id, color, range } = useDraft((draft) => ({
    id: draft.id,
    color: draft.color,
    range: draft.validRange,
  }));
  const dueDates = useDraft((draft) =>
    draft.isListUntouched
      ? generateCheckpointDates({ ...draft, ...draft.validRange })
      : draft.checkpoints.map(({ dueDate }) => dueDate),
  );
  const states = useDraft(({ checkpoints, isListUntouched }) =>
    isListUntouched
      ? undefined
      : checkpoints.map((checkpoint) => getCheckpointState(checkpoint, today)),
  );
  if (dueDates.length === 0) return null;

  return (
    <CheckpointPathPreview
      shape={{ id, ...range, checkpoints: dueDates.map((dueDate) => ({ dueDate })) }}
      color={color}
      states={states}
      layout="horizontal"
      maxScale={0.7}
      style={[styles.preview, states?.includes('done') && styles.withGlowInset]}
    />
  );
}

const styles = StyleSheet.create({
  preview: { height: 64, marginVertical: -spacing.sm, pointerEvents: 'none' },
  // The drawing reserves room for the glow of done markers, which may overlap the neighbors.
  withGlowInset: { height: 96, marginVertical: -spacing.xl, marginHorizontal: -spacing.lg },
});
