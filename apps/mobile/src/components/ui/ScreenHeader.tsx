import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { sizes, spacing } from '../../theme';

export interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  /** Forms close; other screens go back. */
  exit?: 'back' | 'close';
}

const exitButtons = {
  back: { label: 'Back', icon: 'chevron-left' },
  close: { label: 'Close', icon: 'x' },
} as const;

/** `children` are the buttons at the end. */
export function ScreenHeader({ title, exit = 'back', children }: ScreenHeaderProps) {
  const closeScreen = useCloseScreen();

  return (
    <View style={styles.header}>
      <IconButton {...exitButtons[exit]} onPress={closeScreen} />
      {title !== undefined && (
        <AppText role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.md, minWidth: sizes.touchTarget },
});
