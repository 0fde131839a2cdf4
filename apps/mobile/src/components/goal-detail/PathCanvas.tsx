import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { computeVerticalLayout, getCheckpointState, type Goal } from '@starwend/core';
import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { useToday } from '../../providers/CalendarProvider';
import { CompletionAnimation } from '../checkpoint-path/CompletionAnimation';
import { createPathPicture, type PathDrawing } from '../checkpoint-path/path-picture';

export interface PathCanvasProps {
  goal: Goal;
  /** The content offset of the start point, then of each checkpoint. */
  markerYs: readonly number[];
  /** The width that the rows leave free at their left. */
  laneWidth: number;
  scrollY: SharedValue<number>;
  animatedCheckpointId: string | undefined;
}

/** The path behind the list. The canvas stays still, and its content follows `scrollY`. */
export const PathCanvas = memo(function PathCanvas({
  goal,
  markerYs,
  laneWidth,
  scrollY,
  animatedCheckpointId,
}: PathCanvasProps) {
  const { width, height } = useWindowDimensions();
  const today = useToday();
  const transform = useDerivedValue(() => [{ translateY: -scrollY.get() }]);
  const animatedIndex = goal.checkpoints.findIndex(({ id }) => id === animatedCheckpointId);

  const drawing = useMemo((): PathDrawing => {
    const xRange = { minX: laneWidth * 0.3, maxX: laneWidth * 0.8 };
    return {
      points: computeVerticalLayout(goal, markerYs, xRange),
      states: goal.checkpoints.map((checkpoint) => getCheckpointState(checkpoint, today)),
      color: goal.color,
      scale: 1,
    };
  }, [goal, markerYs, laneWidth, today]);

  return (
    <View aria-hidden style={styles.viewport}>
      <Canvas style={{ width, height }}>
        <Group transform={transform}>
          {animatedIndex === -1 ? (
            <Picture picture={createPathPicture(drawing)} />
          ) : (
            <CompletionAnimation drawing={drawing} checkpointIndex={animatedIndex} />
          )}
        </Group>
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  viewport: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
