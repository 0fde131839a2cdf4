import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { colors, motion, radii, shadows, sizes, spacing } from '../../theme';

export interface DialogProps extends PropsWithChildren {
  title: string;
  message: string;
  onClose: () => void;
}

/** A centered dialog with `children` below its text. It is open while mounted. */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  return (
    <Overlay role="alertdialog" label={title} onClose={onClose}>
      <SafeAreaView pointerEvents="box-none" style={styles.container}>
        <Animated.View entering={FadeIn.duration(motion.fastMs)} style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.text}
            style={styles.scrollView}
          >
            <OverlayTitle title={title} />
            <AppText color={colors.textMuted}>{message}</AppText>
          </ScrollView>
          {children}
        </Animated.View>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
  dialog: {
    flexShrink: 1,
    gap: spacing.gutter,
    width: '100%',
    maxWidth: 400,
    padding: spacing.gutter,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  scrollView: { flexGrow: 0 },
  text: { gap: spacing.sm },
});
