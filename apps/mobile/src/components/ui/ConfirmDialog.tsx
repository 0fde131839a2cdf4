import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { colors, motion, radii, shadows, sizes, spacing } from '../../theme';

export interface ConfirmDialogProps {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'danger' | 'primary';
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** It is open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  confirmVariant = 'danger',
  isBusy = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  function cancelUnlessBusy() {
    if (!isBusy) onCancel();
  }

  return (
    <Overlay role="alertdialog" label={title} onClose={cancelUnlessBusy}>
      <SafeAreaView pointerEvents="box-none" style={styles.container}>
        <Animated.View entering={FadeIn.duration(motion.fastMs)} style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.text}
            style={styles.scrollView}
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color={colors.textMuted}>{message}</AppText>
          </ScrollView>
          <ButtonRow>
            <Button label={cancelLabel} variant="secondary" disabled={isBusy} onPress={onCancel} />
            <Button
              label={confirmLabel}
              variant={confirmVariant}
              isBusy={isBusy}
              onPress={onConfirm}
            />
          </ButtonRow>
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
