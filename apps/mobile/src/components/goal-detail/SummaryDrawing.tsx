import { Canvas, Group } from '@shopify/react-native-skia';
import type { Goal } from '@starwend/core';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme';
import { computeFittedDrawing } from '../checkpoint-path/fitted-drawing';
import { SummaryAnimation } from '../checkpoint-path/SummaryAnimation';

export interface SummaryDrawingProps {
  goal: Goal;
}

/** Fractions of the view's size. The top and the right hold the rings of the final marker. */
const MARGINS = { top: 0.17, right: 0.15, bottom: 0.02, left: 0.06 };
/** The canvas reaches this far below the view, so that it does not cut off a glow. */
const BOTTOM_OVERFLOW = spacing.xxxl;

export const SummaryDrawing = memo(function SummaryDrawing({ goal }: SummaryDrawingProps) {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const topOverflow = useSafeAreaInsets().top + spacing.sm;

  const drawing = useMemo(
    () =>
      computeFittedDrawing(
        { shape: goal, color: goal.color, layout: 'diagonal', maxScale: 1 },
        {
          width: width * (1 - MARGINS.left - MARGINS.right),
          height: height * (1 - MARGINS.top - MARGINS.bottom),
        },
      ),
    [goal, width, height],
  );
  const frame = { top: -topOverflow, width, height: topOverflow + height + BOTTOM_OVERFLOW };
  const transform = [
    { translateX: width * MARGINS.left },
    { translateY: topOverflow + height * MARGINS.top },
  ];

  return (
    <View aria-hidden style={styles.drawing} onLayout={handleLayout}>
      {height > 0 && (
        <Canvas style={{ position: 'absolute', ...frame }}>
          <Group transform={transform}>
            <SummaryAnimation drawing={drawing} />
          </Group>
        </Canvas>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { flexGrow: 1, minHeight: 200, pointerEvents: 'none' },
});
