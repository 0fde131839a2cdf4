import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

/** Returns the padding that keeps the last element of a screen clear of the system's bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}

/** The `offset` of a `KeyboardStickyView`. It slides the bottom inset behind the open keyboard. */
export function useKeyboardOffset(): { opened: number } {
  return { opened: useBottomInset() - spacing.md };
}
