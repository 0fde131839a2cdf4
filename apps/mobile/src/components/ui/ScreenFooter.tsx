import { createContext, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

import { useBottomInset, useKeyboardOffset } from '../../hooks/useBottomInset';
import { colors, spacing } from '../../theme';

/** The height of the screen's footer with its bottom inset, or 0 if the screen has none. */
export const FooterHeightContext = createContext(0);

export function ScreenFooter({
  onLayout,
  children,
}: PropsWithChildren<Pick<ViewProps, 'onLayout'>>) {
  const bottomInset = useBottomInset();
  const keyboardOffset = useKeyboardOffset();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <KeyboardStickyView offset={keyboardOffset}>
      <View
        onLayout={onLayout}
        style={[
          styles.footer,
          isKeyboardVisible && styles.overContent,
          { paddingBottom: bottomInset },
        ]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  overContent: { backgroundColor: colors.background },
});
