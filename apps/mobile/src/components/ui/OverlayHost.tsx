import { PortalProvider } from '@gorhom/portal';
import { useNavigation } from 'expo-router';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '../../providers/useRequiredContext';

interface OverlayStack {
  /** The open overlays, with the topmost last. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

export function useOverlayStack(): OverlayStack {
  return useRequiredContext(OverlayStackContext, 'OverlayStackContext');
}

export interface OverlayHostProps extends PropsWithChildren {
  /** Drawn above the overlays. */
  foreground: ReactNode;
}

/** Draws a screen's overlays above its content, and hides that content from screen readers. */
export function OverlayHost({ foreground, children }: OverlayHostProps) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);
  const navigation = useNavigation();
  const isOverlayOpen = overlayIds.length > 0;

  // On iOS, the back gesture would close the screen together with its overlay.
  useEffect(() => {
    if (!isOverlayOpen) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isOverlayOpen, navigation]);

  return (
    <OverlayStackContext value={stack}>
      <PortalProvider>
        <View aria-hidden={isOverlayOpen} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
      {foreground}
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
