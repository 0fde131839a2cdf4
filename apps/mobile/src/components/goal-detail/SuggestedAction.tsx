import type { Goal, ProgressStatus } from '@starwend/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RescheduleSheet } from './RescheduleSheet';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useGoalArchive } from '../../hooks/useGoalArchive';
import { navigateToGoalSummary } from '../../lib/navigation';
import { applyOpacity, colors, radii, shadows, sizes, spacing } from '../../theme';
import { Button } from '../ui/Button';

export interface SuggestedActionProps {
  goal: Goal;
  status: ProgressStatus;
}

/** Rows fade out as they scroll under the button. */
const FADE_COLORS = [
  applyOpacity(colors.background, 0),
  applyOpacity(colors.background, 0.85),
  colors.background,
] as const;

function hasSuggestedAction(status: ProgressStatus) {
  return status === 'overdue' || status === 'completed' || status === 'archived';
}

/** Returns the height that a toast must leave free for the button. */
export function getSuggestedActionClearance(status: ProgressStatus): number {
  return hasSuggestedAction(status) ? sizes.button + spacing.md : 0;
}

/** A floating button with the next step for a goal that is overdue, completed or archived. */
export function SuggestedAction({ goal, status }: SuggestedActionProps) {
  const bottomInset = useBottomInset();
  const { restoreFromArchive } = useGoalArchive(goal.id);
  const [isRescheduling, setIsRescheduling] = useState(false);

  const actions = {
    overdue: {
      label: 'Pick up from today',
      icon: 'sunrise',
      onPress: () => setIsRescheduling(true),
    },
    completed: {
      label: 'View constellation',
      icon: 'sparkles',
      onPress: () => navigateToGoalSummary(goal.id),
    },
    archived: { label: 'Restore goal', icon: 'archive-restore', onPress: restoreFromArchive },
  } as const;

  return (
    <>
      {hasSuggestedAction(status) && (
        <View pointerEvents="box-none" style={[styles.container, { paddingBottom: bottomInset }]}>
          <LinearGradient colors={FADE_COLORS} style={styles.fade} />
          <Button {...actions[status]} variant="secondary" style={styles.button} />
        </View>
      )}
      {isRescheduling && <RescheduleSheet goal={goal} onClose={() => setIsRescheduling(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxxl,
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  button: { paddingHorizontal: spacing.xl, borderRadius: radii.pill, boxShadow: shadows.raised },
});
