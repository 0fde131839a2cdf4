import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetFooter } from './SheetFooter';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme';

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
          <SheetFooter onLayout={handleFooterLayout} style={styles.footer}>
            {footer}
          </SheetFooter>
        ) : null}
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  // The library sizes the sheet by the scroll content alone, so the footer lies over its padding.
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
