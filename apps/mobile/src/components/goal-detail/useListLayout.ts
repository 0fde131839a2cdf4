import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { ListItem } from './list-items';

/** A row counts as in view if its center is within these fractions of the list's height. */
const MIN_VIEW_POSITION = 0.2;
const MAX_VIEW_POSITION = 0.8;

/** Follows where FlashList puts its rows, whose heights depend on their text and the font scale. */
export function useListLayout(items: readonly ListItem[]) {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  /** The content offset of the start row's center, then of each checkpoint row's. */
  const [markerYs, setMarkerYs] = useState<number[]>([]);

  function getRowCenter(index: number): number | undefined {
    const list = listRef.current;
    const layout = list?.getLayout(index);
    if (!list || !layout) return undefined;
    return Math.round(list.getFirstItemOffset() + layout.y + layout.height / 2);
  }

  function updateMarkerYs() {
    const nextYs = items.flatMap(({ kind }, index) =>
      kind === 'start' || kind === 'checkpoint' ? (getRowCenter(index) ?? []) : [],
    );
    setMarkerYs((currentYs) => (shallow(currentYs, nextYs) ? currentYs : nextYs));
  }

  function scrollIntoView(itemKey: string, { animated }: { animated: boolean }) {
    const list = listRef.current;
    const index = items.findIndex(({ key }) => key === itemKey);
    const center = getRowCenter(index);
    if (!list || center === undefined) return;

    const position = (center - list.getAbsoluteLastScrollOffset()) / list.getWindowSize().height;
    if (position < MIN_VIEW_POSITION || position > MAX_VIEW_POSITION) {
      void list.scrollToIndex({ index, animated, viewPosition: 0.55 });
    }
  }

  return { listRef, markerYs, updateMarkerYs, scrollIntoView };
}
