import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useDeviceCalendar } from '../../providers/CalendarProvider';
import { applyOpacity, colors, sizes, spacing } from '../../theme';
import { Pill } from '../ui/Pill';

export function TodayDivider() {
  const { today, formatters } = useDeviceCalendar();

  return (
    <View
      accessible
      role="separator"
      aria-label={`Today, ${formatters.formatLongDate(today)}`}
      style={styles.divider}
    >
      <LinearGradient
        colors={[applyOpacity(colors.text, 0.04), applyOpacity(colors.text, 0.6)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.line}
      />
      <Pill label="Today" color={colors.text} variant="solid" />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  line: { flex: 1, height: sizes.border },
});
