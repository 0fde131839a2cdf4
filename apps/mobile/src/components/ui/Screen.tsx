import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayHost } from './OverlayHost';
import { FooterHeightContext, ScreenFooter } from './ScreenFooter';
import { ToastHost } from './ToastHost';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { colors, spacing } from '../../theme';
import { AnimatedBackground } from '../background/AnimatedBackground';

export interface ScreenProps extends PropsWithChildren {
  /** Replaces the subdued background. */
  background?: ReactNode;
  /** The screen's main buttons. They stay in view, above the keyboard. */
  footer?: ReactNode;
  /** Extra space below a toast, to keep it clear of a floating button. */
  toastClearance?: number;
}

/** The root of every route: background, top inset, footer, sheets, dialogs and toasts. */
export function Screen({ background, footer, toastClearance = 0, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const footerHeight = footer ? footerSize.height : 0;
  const toastOffset = Math.max(footerHeight, bottomInset) + toastClearance;

  return (
    <View style={styles.screen}>
      {background ?? <AnimatedBackground variant="subdued" />}
      <OverlayHost foreground={<ToastHost bottomOffset={toastOffset} />}>
        <View style={[styles.content, { paddingTop: insets.top + spacing.sm }]}>
          <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
        </View>
        {footer ? <ScreenFooter onLayout={handleFooterLayout}>{footer}</ScreenFooter> : null}
      </OverlayHost>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  content: { flex: 1 },
});
