import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { GestureDetector, type NativeGesture } from 'react-native-gesture-handler';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { BandRow, type BandRowProps } from './BandRow';
import type { Band } from './useBands';
import { useIsMotionReduced } from '../../providers/MotionProvider';
import { useCanvasScrollProps } from '../checkpoint-path/useCanvasScrollProps';

/** The y of each row in and near the viewport, by its index. */
export type RowOffsets = Map<number, number>;

export interface BandListProps extends Omit<BandRowProps, 'band'> {
  bands: Band[];
  scrollY: SharedValue<number>;
  scrollGesture: NativeGesture;
  onRowsLayout: (offsets: RowOffsets) => void;
}

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList<Band>);

// The list lays out again before it has scrolled by twice `DRAW_DISTANCE`, which the margin covers.
const DRAW_DISTANCE = 70;
const MARGIN_ROW_COUNT = 2;

/** The list estimates the height of rows that it has not measured, so only it knows their offsets. */
function readRowOffsets(list: FlashListRef<Band>): RowOffsets {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const lastIndex = endIndex + MARGIN_ROW_COUNT;
  const offsets: RowOffsets = new Map();

  for (let index = startIndex - MARGIN_ROW_COUNT; index <= lastIndex; index += 1) {
    const layout = list.getLayout(index);
    if (layout) offsets.set(index, layout.y);
  }
  return offsets;
}

export const BandList = memo(function BandList({
  bands,
  scrollY,
  scrollGesture,
  onRowsLayout,
  ...rowProps
}: BandListProps) {
  const listRef = useRef<FlashListRef<Band>>(null);
  const scrolledIndex = useRef<number>(undefined);
  const isMotionReduced = useIsMotionReduced();
  const focusedIndex = bands.findIndex(({ isFocused }) => isFocused);
  const scrollProps = useCanvasScrollProps(scrollY);

  function handleListLayout() {
    const list = listRef.current;
    // A list on a hidden screen has no size yet.
    if (!list || list.getWindowSize().height === 0) return;

    onRowsLayout(readRowOffsets(list));
    if (scrolledIndex.current === focusedIndex) return;

    const animated = scrolledIndex.current !== undefined && !isMotionReduced;
    scrolledIndex.current = focusedIndex;
    // The scroll view has the new content size only after this commit.
    requestAnimationFrame(() => {
      void listRef.current?.scrollToIndex({ index: focusedIndex, viewPosition: 0.5, animated });
    });
  }

  const renderScrollView = useCallback(
    (props: ScrollViewProps) => (
      <GestureDetector gesture={scrollGesture} touchAction="pan-y">
        <ScrollView {...props} />
      </GestureDetector>
    ),
    [scrollGesture],
  );

  return (
    <AnimatedFlashList
      ref={listRef}
      data={bands}
      keyExtractor={({ goal }) => goal.id}
      getItemType={({ isFocused }) => (isFocused ? 'focused' : 'regular')}
      renderItem={({ item }) => <BandRow band={item} {...rowProps} />}
      renderScrollComponent={renderScrollView}
      drawDistance={DRAW_DISTANCE}
      alwaysBounceVertical={false}
      onCommitLayoutEffect={handleListLayout}
      {...scrollProps}
    />
  );
});
