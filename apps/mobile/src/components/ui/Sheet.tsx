import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetFrame, type SheetFrameProps } from './SheetFrame';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, spacing } from '../../theme';

export interface SheetProps extends Omit<SheetFrameProps, 'snapPoints'> {
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

/** A bottom sheet that fits its content and scrolls if that is too tall. It is open while mounted. */
export function Sheet({ footer, children, ...frameProps }: SheetProps) {
  const bottomInset = useBottomInset();
  const [footerSize, handleFooterLayout] = useLayoutSize();

  return (
    <SheetFrame {...frameProps}>
      <View style={styles.body}>
        <BottomSheetScrollView>
          <View
            style={[styles.content, { paddingBottom: footer ? footerSize.height : bottomInset }]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
        {footer ? (
          <View
            onLayout={handleFooterLayout}
            style={[styles.footer, { paddingBottom: bottomInset }]}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
});
