import { Canvas } from '@shopify/react-native-skia';
import { toEpochDay, type AxisTicks } from '@starwend/core';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { BandDrawing } from './BandDrawing';
import { BandList, type BandListProps, type RowOffsets } from './BandList';
import { TimelineGrid } from './TimelineGrid';
import { useToday } from '../../providers/CalendarProvider';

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

  return (
    <View style={{ height }}>
      <View aria-hidden style={styles.canvasFrame}>
        <Canvas style={{ width: projection.width, height }}>
          <TimelineGrid
            ticks={ticks}
            todayDay={toEpochDay(today)}
            projection={projection}
            height={height}
          />
          {[...rowOffsets].map(([index, top]) => {
            const band = bands[index];
            return (
              band && (
                <BandDrawing
                  key={band.goal.id}
                  band={band}
                  top={top}
                  scrollY={scrollY}
                  projection={projection}
                  today={today}
                />
              )
            );
          })}
        </Canvas>
      </View>
      <BandList {...listProps} scrollY={scrollY} onRowsLayout={handleRowsLayout} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvasFrame: { position: 'absolute', pointerEvents: 'none' },
});
