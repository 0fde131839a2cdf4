import { addMonths, fromEpochDay, toEpochDay, ZOOM_STEPS, type ZoomStep } from '@starwend/core';
import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { useStationaryPress } from './useStationaryPress';
import type { TimeViewport } from './useTimeViewport';
import { announceMessage } from '../../lib/announce';
import { useDateFormatters } from '../../providers/CalendarProvider';
import { opacities, sizes } from '../../theme';

export interface AxisControlProps extends PropsWithChildren {
  viewport: TimeViewport;
}

const nextZoomSteps: Record<ZoomStep, ZoomStep> = {
  months: 'years',
  years: 'weeks',
  weeks: 'months',
};

const ACTIONS = [
  { name: 'increment', label: 'Next month' },
  { name: 'decrement', label: 'Previous month' },
  ...ZOOM_STEPS.map((name) => ({ name, label: `Show ${name}` })),
];

/** The alternative to gestures: a tap changes the zoom step, and a screen reader steps by month. */
export function AxisControl({ viewport, children }: AxisControlProps) {
  const { projection, range, zoomStep, setZoomStep } = viewport;
  const { formatMonthYear } = useDateFormatters();
  const pressHandlers = useStationaryPress(projection, (position) =>
    setZoomStep(nextZoomSteps[zoomStep], position?.x),
  );

  function stepByMonths(monthCount: number) {
    const date = addMonths(fromEpochDay(projection.centerDay.get()), monthCount);
    const day = clamp(toEpochDay(date), range.firstDay, range.lastDay);
    projection.centerDay.set(day);
    announceMessage(formatMonthYear(fromEpochDay(day)));
  }

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const requestedStep = ZOOM_STEPS.find((step) => step === actionName);
    if (requestedStep) setZoomStep(requestedStep);
    else stepByMonths(actionName === 'increment' ? 1 : -1);
  }

  return (
    <Pressable
      accessibilityRole="adjustable"
      aria-label="Dates"
      aria-valuetext={`Showing ${zoomStep}`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
      style={({ pressed }) => [styles.control, pressed && styles.pressed]}
      {...pressHandlers}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { height: sizes.touchTarget, overflow: 'hidden', pointerEvents: 'box-only' },
  pressed: { opacity: opacities.pressed },
});
