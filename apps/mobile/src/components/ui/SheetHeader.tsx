import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { OverlayTitle } from './OverlayTitle';
import { colors, spacing } from '../../theme';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
}

export function SheetHeader({ title, subtitle }: SheetHeaderProps) {
  return (
    <View style={styles.header}>
      <OverlayTitle title={title} />
      {subtitle !== undefined && <AppText color={colors.textMuted}>{subtitle}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexShrink: 1, gap: spacing.xxs },
});
