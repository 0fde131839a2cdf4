import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, sizes, typography } from '../../theme';
import { AppText } from '../ui/AppText';

export interface ProgressRingProps {
  doneCount: number;
  totalCount: number;
  color: string;
}

const STROKE_WIDTH = 4;
const CENTER = sizes.progressRing / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function ProgressRing({ doneCount, totalCount, color }: ProgressRingProps) {
  return (
    <View style={styles.ring}>
      <Svg width={sizes.progressRing} height={sizes.progressRing} style={styles.arcs}>
        <Circle {...CIRCLE} stroke={colors.border} />
        {doneCount > 0 && (
          <Circle
            {...CIRCLE}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * doneCount) / totalCount, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <AppText
        variant="smallStrong"
        allowFontScaling={false}
        style={doneCount >= 10 && styles.longCount}
      >
        {doneCount}/{totalCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.progressRing,
    height: sizes.progressRing,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  longCount: { fontSize: typography.overline.fontSize },
});
