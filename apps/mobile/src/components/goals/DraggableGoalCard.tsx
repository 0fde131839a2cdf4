import type { Goal } from '@starwend/core';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { GoalCard } from './GoalCard';
import { useHaptics } from '../../hooks/useHaptics';
import { colors, shadows, sizes, spacing } from '../../theme';
import { Icon } from '../ui/Icon';

export interface DraggableGoalCardProps {
  goal: Goal;
  index: number;
  goalCount: number;
  /** The list's gesture, which moves the card once a drag has started. */
  listGesture: PanGesture;
  onMove: (fromIndex: number, toIndex: number) => void;
}

const MOVE_UP = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN = { name: 'moveDown', label: 'Move down' };
const LONG_PRESS_MS = 300;

export function DraggableGoalCard({
  goal,
  index,
  goalCount,
  listGesture,
  onMove,
}: DraggableGoalCardProps) {
  const startListDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const playHaptic = useHaptics();
  const isHandlePressed = useSharedValue(false);

  function startDrag() {
    playHaptic('light');
    startListDrag();
  }

  // The list ends a drag only on a release, so one that started after its release would not end.
  function startDragIfPressed() {
    if (isHandlePressed.get()) startDrag();
  }

  // This gesture activates before the list can scroll, and only the list's drag runs beside it.
  const handleGesture = Gesture.Pan()
    .withTestId(`goal-handle-${index}`)
    .minDistance(0)
    .simultaneousWithExternalGesture(listGesture)
    .onBegin(() => {
      isHandlePressed.set(true);
      scheduleOnRN(startDragIfPressed);
    })
    .onFinalize(() => isHandlePressed.set(false));

  return (
    <View>
      <GoalCard
        goal={goal}
        accessibilityActions={[
          ...(index > 0 ? [MOVE_UP] : []),
          ...(index < goalCount - 1 ? [MOVE_DOWN] : []),
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onMove(index, actionName === MOVE_UP.name ? index - 1 : index + 1)
        }
        delayLongPress={LONG_PRESS_MS}
        onLongPress={startDrag}
        style={[styles.card, isDragged && styles.draggedCard]}
      />
      <GestureDetector gesture={handleGesture}>
        <View aria-hidden style={styles.handle}>
          <Icon name="grip-vertical" size={sizes.icon} color={colors.textPlaceholder} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: spacing.xxl },
  draggedCard: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.gutter,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
