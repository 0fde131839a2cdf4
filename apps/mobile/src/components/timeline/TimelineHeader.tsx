import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE } from './band-metrics';
import { useDateFormatters, useToday } from '../../providers/CalendarProvider';
import { colors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export function TimelineHeader() {
  const today = useToday();
  const { formatLongDate } = useDateFormatters();

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText
          variant="overline"
          color={colors.textMuted}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatLongDate(today)}
        </AppText>
        <AppText role="heading" variant="display">
          Your sky
        </AppText>
      </View>
      <IconButton label="Journal" icon="book-open" onPress={() => router.navigate('/journal')} />
      <IconButton label="Settings" icon="settings" onPress={() => router.navigate('/settings')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1 },
});
