import { useAnimatedScrollHandler, type SharedValue } from 'react-native-reanimated';

/** Returns the props for an animated FlashList above a canvas whose content follows `scrollY`. */
export function useCanvasScrollProps(scrollY: SharedValue<number>) {
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollY.set(contentOffset.y);
  });

  return {
    onScroll,
    scrollEventThrottle: 1,
    // Android's overscroll stretches the rows without a scroll event, so the canvas cannot follow.
    overScrollMode: 'never',
    // Otherwise the list would follow its top row when that row moves to another index.
    maintainVisibleContentPosition: { disabled: true },
    indicatorStyle: 'white',
  } as const;
}
