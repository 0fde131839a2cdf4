import {
  createContext,
  useImperativeHandle,
  useRef,
  useState,
  type PropsWithChildren,
  type Ref,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ScreenScrollView } from './ScreenScrollView';
import { useIsMotionReduced } from '../../providers/MotionProvider';
import { useRequiredContext } from '../../providers/useRequiredContext';
import { spacing } from '../../theme';

const AnchorsContext = createContext<Map<string, View> | null>(null);

export interface AnchoredScrollViewHandle {
  scrollToAnchor: (name: string) => void;
}

export interface AnchoredScrollViewProps extends PropsWithChildren {
  ref: Ref<AnchoredScrollViewHandle>;
}

/** A screen's scrolling body that can scroll to any `ScrollAnchor` inside it. */
export function AnchoredScrollView({ ref, children }: AnchoredScrollViewProps) {
  const [anchors] = useState(() => new Map<string, View>());
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useIsMotionReduced();

  useImperativeHandle(ref, () => ({
    scrollToAnchor(name) {
      if (!contentRef.current) return;
      anchors.get(name)?.measureLayout(contentRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    },
  }));

  return (
    <ScreenScrollView ref={scrollViewRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <AnchorsContext value={anchors}>{children}</AnchorsContext>
      </View>
    </ScreenScrollView>
  );
}

export interface ScrollAnchorProps extends ViewProps {
  name: string;
}

export function ScrollAnchor({ name, ...viewProps }: ScrollAnchorProps) {
  const anchors = useRequiredContext(AnchorsContext, 'AnchorsContext');

  function registerAnchor(view: View | null) {
    if (view) anchors.set(name, view);
    else anchors.delete(name);
  }

  return <View ref={registerAnchor} collapsable={false} {...viewProps} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
