import { Canvas } from '@shopify/react-native-skia';
import { toEpochDay, type AxisTicks } from '@starwend/core';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { BandDrawing } from './BandDrawing';
import { BandList, type BandListProps, type RowOffsets } from './BandList';
import { FocusHighlight } from './FocusHighlight';
import { TimelineGrid } from './TimelineGrid';
import { useToday } from '../../providers/CalendarProvider';
import { colors, sizes } from '../../theme';

export interface TimelineBandsProps extends Omit<BandListProps, 'scrollY' | 'onRowsLayout'> {
  ticks: AxisTicks;
  height: number;
}

/** A list of rows over one canvas. The canvas has the viewport's size and draws the rows near it. */
export function TimelineBands({ ticks, height, ...listProps }: TimelineBandsProps) {
  const { bands, projection } = listProps;
  const today = useToday();
  const scrollY = useSharedValue(0);
  const [rowOffsets, setRowOffsets] = useState<RowOffsets>(new Map());

  const handleRowsLayout = useCallback((offsets: RowOffsets) => {
    setRowOffsets((current) => (shallow(current, offsets) ? current : offsets));
  }, []);

  const rows = [...rowOffsets].flatMap(([index, top]) => {
    const band = bands[index];
    return band ? { band, top, scrollY } : [];
  });
  const focusedRow = rows.find(({ band }) => band.isFocused);
  const isScrollable = bands.reduce((sum, band) => sum + band.height, 0) > height;

  return (
    <View style={{ height }}>
      <View aria-hidden style={styles.canvasFrame}>
        {focusedRow && <FocusHighlight {...focusedRow} />}
        <Canvas style={{ width: projection.width, height }}>
          <TimelineGrid
            ticks={ticks}
            todayDay={toEpochDay(today)}
            projection={projection}
            height={height}
          />
          {rows.map((row) => (
            <BandDrawing key={row.band.goal.id} {...row} projection={projection} today={today} />
          ))}
        </Canvas>
      </View>
      <BandList {...listProps} scrollY={scrollY} onRowsLayout={handleRowsLayout} />
      {isScrollable && <View style={styles.divider} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvasFrame: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  divider: { height: sizes.border, backgroundColor: colors.border },
});
