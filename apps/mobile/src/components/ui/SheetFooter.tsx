import { StyleSheet, View, type ViewProps } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { colors, spacing } from '../../theme';

/** A sheet's buttons, clear of the system's bar. */
export function SheetFooter({ style, ...viewProps }: ViewProps) {
  const bottomInset = useBottomInset();

  return <View style={[styles.footer, { paddingBottom: bottomInset }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
});
