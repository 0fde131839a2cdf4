import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  FadeInDown,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { useOverlayStack } from './OverlayHost';
import { useKeyboardOffset } from '../../hooks/useBottomInset';
import { dismissToast, TOAST_DURATION_MS, useToastStore, type Toast } from '../../lib/toast-store';
import { colors, motion, radii, shadows, sizes, spacing } from '../../theme';

export interface ToastHostProps {
  bottomOffset: number;
}

const variants = {
  success: { icon: 'check', color: colors.accent },
  error: { icon: 'circle-alert', color: colors.danger },
} as const;

function CountdownBar({ expiresAt }: Pick<Toast, 'expiresAt'>) {
  const remainingFraction = useSharedValue(1);
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));

  useEffect(() => {
    const remainingMs = Math.max(0, expiresAt - Date.now());
    remainingFraction.set(remainingMs / TOAST_DURATION_MS);
    // The bar tells how long the actions remain, so it also runs with reduced motion.
    remainingFraction.set(
      withTiming(0, {
        duration: remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [expiresAt, remainingFraction]);

  return <Animated.View style={[styles.countdownBar, barStyle]} />;
}

function ToastCard({ message, variant = 'success', icon, actions = [], expiresAt }: Toast) {
  return (
    <Animated.View entering={FadeInDown.duration(motion.normalMs)} style={styles.toast}>
      <View style={styles.message}>
        <Icon
          name={icon ?? variants[variant].icon}
          size={sizes.iconMedium}
          color={variants[variant].color}
        />
        <AppText role="alert" style={styles.messageText}>
          {message}
        </AppText>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Button
              key={label}
              label={label}
              variant="link"
              size="compact"
              onPress={() => {
                dismissToast();
                onPress();
              }}
            />
          ))}
        </View>
      )}
      {actions.length > 0 && <CountdownBar expiresAt={expiresAt} />}
    </Animated.View>
  );
}

export function ToastHost({ bottomOffset }: ToastHostProps) {
  const toast = useToastStore((state) => state.toast);
  const isScreenFocused = useIsFocused();
  const isOverlayOpen = useOverlayStack().overlayIds.length > 0;
  const insets = useSafeAreaInsets();
  const keyboardOffset = useKeyboardOffset();
  if (!toast || !isScreenFocused) return null;

  // At the bottom, the toast would cover a sheet's buttons with its own.
  const position = isOverlayOpen ? { top: insets.top + spacing.sm } : { bottom: bottomOffset };

  return (
    <KeyboardStickyView
      enabled={!isOverlayOpen}
      offset={keyboardOffset}
      style={[styles.host, position]}
    >
      <ToastCard key={toast.expiresAt} {...toast} />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSelected,
    boxShadow: shadows.raised,
  },
  message: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  messageText: { flex: 1 },
  actions: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', columnGap: spacing.lg },
  countdownBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.xxs,
    transformOrigin: 'left',
    backgroundColor: colors.accent,
  },
});
