import type { CheckpointState } from '@starwend/core';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { createUndatedShape } from './illustration-shape';
import { useDraft } from '../../hooks/useDraft';
import { spacing } from '../../theme';
import { CheckpointPathPreview } from '../checkpoint-path/CheckpointPathPreview';

export interface PlanPathPreviewProps {
  checkpointCount: number;
}

const WINDOW_HEIGHT_FRACTION = 0.24;

/** In a flatter box, the bends of the path overlap. */
const ASPECT_RATIO = 1.6;

/** The height at which the markers have scale 1. */
const FULL_SCALE_HEIGHT = 300;

/** The goal's path as it will look when every checkpoint is done. Typing does not redraw it. */
export const PlanPathPreview = memo(function PlanPathPreview({
  checkpointCount,
}: PlanPathPreviewProps) {
  const { id, color } = useDraft((draft) => ({ id: draft.id, color: draft.color }));
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const shape = createUndatedShape(id, checkpointCount);

  return (
    <CheckpointPathPreview
      shape={shape}
      states={shape.checkpoints.map((): CheckpointState => 'done')}
      color={color}
      layout="diagonal"
      maxScale={height / FULL_SCALE_HEIGHT}
      style={[styles.preview, { width: height * ASPECT_RATIO, height }]}
    />
  );
});

const styles = StyleSheet.create({
  // The drawing has its own margin, for the markers' glow.
  preview: { alignSelf: 'center', marginVertical: -spacing.md },
});
