import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useId, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useOverlayStack } from './OverlayHost';
import { colors, motion } from '../../theme';

export interface OverlayProps extends PropsWithChildren {
  role: 'dialog' | 'alertdialog';
  label: string;
  onClose: () => void;
}

/** A modal layer with a scrim. The scrim, Android's Back and VoiceOver's escape call `onClose`. */
export function Overlay({ role, label, onClose, children }: OverlayProps) {
  const id = useId();
  const { overlayIds, setOverlayIds } = useOverlayStack();
  const isTopmost = overlayIds.at(-1) === id;
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);

  const handleBackPress = useEffectEvent(() => {
    if (!isTopmost || !isScreenFocused) return false;
    onClose();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal name={id}>
      <View
        key={id}
        role={role}
        aria-label={label}
        aria-hidden={!isTopmost}
        // A flattened view would not receive VoiceOver's escape gesture.
        collapsable={false}
        onAccessibilityEscape={() => onClose()}
        // The view stays during the exit animation, and must not block the screen then.
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          entering={FadeIn.duration(motion.normalMs)}
          exiting={FadeOut.duration(motion.normalMs)}
          style={styles.scrim}
        >
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={() => onClose()}
            // Without it, VoiceOver taps the scrim's center, which the sheet or dialog covers.
            onAccessibilityTap={() => onClose()}
            style={styles.fill}
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
});
