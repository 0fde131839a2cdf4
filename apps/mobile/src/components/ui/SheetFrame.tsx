import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardColorContext } from './Card';
import { Overlay } from './Overlay';
import { colors, motion, radii, sizes, spacing } from '../../theme';

export interface SheetFrameProps
  extends PropsWithChildren, Pick<BottomSheetProps, 'enableContentPanningGesture'> {
  label: string;
  onClose: () => void;
  /** Fixed heights, for a virtualized list. Without them, the sheet fits its content. */
  snapPoints?: (string | number)[];
}

export const SHEET_HANDLE_HEIGHT = 28;

// The library's own handle and background are focusable, but a screen reader cannot operate them.
function SheetHandle() {
  return <View style={styles.handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

/** A bottom sheet whose child is a scrollable of the sheet library. Most callers need `Sheet`. */
export function SheetFrame({
  label,
  onClose,
  snapPoints,
  children,
  ...sheetProps
}: SheetFrameProps) {
  const insets = useSafeAreaInsets();

  return (
    <Overlay role="dialog" label={label} onClose={onClose}>
      <Animated.View
        exiting={SlideOutDown.duration(motion.slowMs)}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          {...sheetProps}
          // An accessible container would hide its children from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={snapPoints}
          enableDynamicSizing={snapPoints === undefined}
          enablePanDownToClose
          topInset={insets.top + spacing.xl}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          onClose={onClose}
        >
          <CardColorContext value={colors.surfaceRaised}>{children}</CardColorContext>
        </BottomSheet>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  background: {
    marginHorizontal: -sizes.border,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: spacing.xs,
    marginVertical: (SHEET_HANDLE_HEIGHT - spacing.xs) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});
