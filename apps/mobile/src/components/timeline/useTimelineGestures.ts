import { ZOOM_STEPS } from '@starwend/core';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SETTLE_TIMING, type TimeViewport } from './useTimeViewport';

const PAN_THRESHOLD = 10;

/** The part of a finger's movement that applies beyond either end of the time axis. */
const OVERSCROLL_FACTOR = 0.3;

/** A pinch changes the zoom step once its scale passes this factor in either direction. */
const PINCH_THRESHOLD = 1.25;

/** The content follows a pinch by this power of its scale, which keeps the markers in shape. */
const PINCH_FEEDBACK_EXPONENT = 0.25;

/** `timeGesture` pans and zooms. `scrollGesture` is for the vertical list inside its detector. */
export function useTimelineGestures({ projection, range, zoomStep, setZoomStep }: TimeViewport) {
  const { centerDay, scaleX, wasMomentumStopped, pointsPerDay } = projection;
  const { firstDay, lastDay } = range;
  const [scrollGesture] = useState(() => Gesture.Native());
  const startFocalX = useSharedValue(0);

  function applyPinch(scale: number, focalX: number) {
    const nextStep = ZOOM_STEPS[ZOOM_STEPS.indexOf(zoomStep) + Math.sign(scale - 1)];
    if (nextStep && Math.max(scale, 1 / scale) > PINCH_THRESHOLD) setZoomStep(nextStep, focalX);
    else scaleX.set(withTiming(1, SETTLE_TIMING));
  }

  const pan = Gesture.Pan()
    .withTestId('timeline-pan')
    .maxPointers(1)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .blocksExternalGesture(scrollGesture)
    .onBegin(() => {
      wasMomentumStopped.set(false);
      cancelAnimation(centerDay);
    })
    .onChange(({ changeX }) => {
      const day = centerDay.get();
      const factor = day < firstDay || day > lastDay ? OVERSCROLL_FACTOR : 1;
      centerDay.set(day - (changeX * factor) / pointsPerDay);
    })
    .onFinalize(({ velocityX }, wasActive) => {
      const nearestDay = clamp(centerDay.get(), firstDay, lastDay);
      if (nearestDay !== centerDay.get()) {
        centerDay.set(withTiming(nearestDay, SETTLE_TIMING));
      } else if (wasActive) {
        const velocity = -velocityX / pointsPerDay;
        centerDay.set(
          withDecay(
            { velocity, clamp: [firstDay, lastDay], rubberBandEffect: true },
            (isFinished) => wasMomentumStopped.set(!isFinished),
          ),
        );
      }
    });

  const pinch = Gesture.Pinch()
    .withTestId('timeline-pinch')
    .simultaneousWithExternalGesture(scrollGesture)
    .onStart(({ focalX }) => startFocalX.set(focalX))
    .onUpdate(({ scale }) => scaleX.set(scale ** PINCH_FEEDBACK_EXPONENT))
    .onEnd(({ scale }) => scheduleOnRN(applyPinch, scale, startFocalX.get()));

  return { timeGesture: Gesture.Simultaneous(pan, pinch), scrollGesture };
}
