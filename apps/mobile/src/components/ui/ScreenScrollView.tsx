import { use, type PropsWithChildren, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { FooterHeightContext } from './ScreenFooter';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme';

export interface ScreenScrollViewProps extends PropsWithChildren {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen's scrolling body. It keeps the caret above the keyboard and the screen's footer. */
export function ScreenScrollView({ ref, children }: ScreenScrollViewProps) {
  const footerHeight = use(FooterHeightContext);
  const bottomInset = useBottomInset();

  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={footerHeight + spacing.xl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: footerHeight > 0 ? spacing.lg : bottomInset },
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
