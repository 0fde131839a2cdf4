import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, getTint, radii, spacing } from '../../theme';

export interface PillProps {
  label: string;
  color: string;
  /** A solid pill has dark text on `color`, as the Today marker does. */
  variant?: 'tinted' | 'solid';
}

export function Pill({ label, color, variant = 'tinted' }: PillProps) {
  const isSolid = variant === 'solid';

  return (
    <View style={[styles.pill, { backgroundColor: isSolid ? color : getTint(color) }]}>
      <AppText variant="overline" color={isSolid ? colors.background : color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xxs + 1,
    borderRadius: radii.pill,
  },
  label: { letterSpacing: 0.5 },
});
