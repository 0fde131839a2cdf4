import { useEffect, useEffectEvent, useState } from 'react';
import type { ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

/** Three times the list's drop animation, after which `onReorder` arrives. */
const REORDER_TIMEOUT_MS = 600;

/**
 * Calls `onMove` once for each drop at a new index. react-native-reorderable-list 0.18 skips
 * `onReorder` when a cell is released exactly on its new position, and leaves the cells displaced.
 * `keyVersion` changes after such a drop, and belongs in the item keys, so that the cells remount.
 */
export function useDropHandlers(onMove: (fromIndex: number, toIndex: number) => void) {
  const [pendingDrop, setPendingDrop] = useState<ReorderableListReorderEvent>();
  const [keyVersion, setKeyVersion] = useState(0);

  function onDragEnd({ from, to }: ReorderableListReorderEvent) {
    'worklet';
    if (from !== to) scheduleOnRN(setPendingDrop, { from, to });
  }

  function onReorder({ from, to }: ReorderableListReorderEvent) {
    setPendingDrop(undefined);
    onMove(from, to);
  }

  const handleTimeout = useEffectEvent((drop: ReorderableListReorderEvent) => {
    setKeyVersion(keyVersion + 1);
    onReorder(drop);
  });

  useEffect(() => {
    if (!pendingDrop) return;
    const timer = setTimeout(() => handleTimeout(pendingDrop), REORDER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pendingDrop]);

  return { keyVersion, onDragEnd, onReorder };
}
