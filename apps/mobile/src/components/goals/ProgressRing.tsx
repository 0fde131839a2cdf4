import { Skia, StrokeCap, type SkCanvas } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, typography } from '../../theme';
import { createStrokePaint } from '../checkpoint-path/paints';
import { AppText } from '../ui/AppText';
import { RasterImage } from '../ui/RasterImage';

export interface ProgressRingProps {
  doneCount: number;
  totalCount: number;
  color: string;
}

const SIZE = sizes.progressRing;
const STROKE_WIDTH = 4;
const DIAMETER = SIZE - STROKE_WIDTH;
const TOP_DEGREES = -90;

export const ProgressRing = memo(function ProgressRing({
  doneCount,
  totalCount,
  color,
}: ProgressRingProps) {
  function drawRing(canvas: SkCanvas) {
    const bounds = Skia.XYWHRect(STROKE_WIDTH / 2, STROKE_WIDTH / 2, DIAMETER, DIAMETER);
    const arcPaint = createStrokePaint(color, STROKE_WIDTH);
    arcPaint.setStrokeCap(StrokeCap.Round);
    canvas.drawOval(bounds, createStrokePaint(colors.border, STROKE_WIDTH));
    canvas.drawArc(bounds, TOP_DEGREES, (360 * doneCount) / totalCount, false, arcPaint);
  }

  return (
    <View>
      <RasterImage width={SIZE} height={SIZE} pixelsPerPoint={3} draw={drawRing} />
      <View style={styles.label}>
        <AppText
          variant="smallStrong"
          allowFontScaling={false}
          style={doneCount >= 10 && styles.longCount}
        >
          {doneCount}/{totalCount}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  label: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  longCount: { fontSize: typography.overline.fontSize },
});
