import type { ViewStyle } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { sizes, spacing } from '../../theme';

/** Returns the content padding that lets a list's last row scroll clear of the floating button. */
export function useListPadding(): ViewStyle {
  return {
    paddingTop: spacing.xs,
    paddingBottom: useBottomInset() + sizes.floatingButton + spacing.sm,
  };
}
