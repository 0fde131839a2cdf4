import { Portal, PortalProvider } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useRequiredContext } from '../../providers/useRequiredContext';
import { colors, motion } from '../../theme';

interface OverlayStack {
  /** The open overlays, with the topmost last. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Draws a screen's overlays above its content, and hides that content from screen readers. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);

  return (
    <OverlayStackContext value={stack}>
      <PortalProvider>
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

export interface OverlayProps extends PropsWithChildren {
  role: 'dialog' | 'alertdialog';
  label: string;
  onClose: () => void;
}

/** A modal layer with a scrim. The scrim, Android's Back and VoiceOver's escape call `onClose`. */
export function Overlay({ role, label, onClose, children }: OverlayProps) {
  const id = useId();
  const { overlayIds, setOverlayIds } = useRequiredContext(
    OverlayStackContext,
    'OverlayStackContext',
  );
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
        onAccessibilityEscape={onClose}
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
