import type { Size } from '@starwend/core';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's size, which is 0 by 0 until its first layout, and its `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden view measures 0 wide. Keeping its last size avoids a redraw when it shows again.
    if (layout.width === 0) return;
    setSize((current) =>
      current.width === layout.width && current.height === layout.height
        ? current
        : { width: layout.width, height: layout.height },
    );
  }, []);

  return [size, handleLayout] as const;
}
