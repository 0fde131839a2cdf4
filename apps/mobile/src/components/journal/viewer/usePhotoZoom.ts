import type { Point } from '@starwend/core';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  IDENTITY_TRANSFORM,
  scalePhoto,
  translatePhoto,
  type ZoomBounds,
  type ZoomTransform,
} from './zoom-transform';
import { motion, sizes } from '../../../theme';

const ZOOM_IN_FACTOR = 2.5;
/** A zoom that is too small to notice would disable paging for no visible reason. */
const MIN_ZOOMED_SCALE = 1.1;
const MOMENTUM_SECONDS = 0.12;
const TIMING = { duration: motion.slowMs, easing: Easing.out(Easing.cubic) };

/** Zooms by pinch or double tap, and pans while zoomed. */
export function usePhotoZoom(bounds: ZoomBounds) {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const [isZoomed, setIsZoomed] = useState(false);

  function animateTo(nextTransform: ZoomTransform) {
    transform.set(withTiming(nextTransform, TIMING));
    setIsZoomed(nextTransform.scale > 1);
  }

  function zoomOut() {
    animateTo(IDENTITY_TRANSFORM);
  }

  function toggleZoom(focalPoint: Point) {
    if (isZoomed) zoomOut();
    else animateTo(scalePhoto(IDENTITY_TRANSFORM, ZOOM_IN_FACTOR, focalPoint, bounds));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(scalePhoto(transform.get(), scaleChange, { x: focalX, y: focalY }, bounds));
    })
    .onEnd(() => {
      if (transform.get().scale < MIN_ZOOMED_SCALE) scheduleOnRN(zoomOut);
      else scheduleOnRN(setIsZoomed, true);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(translatePhoto(transform.get(), { x: changeX, y: changeY }, bounds));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const momentum = { x: velocityX * MOMENTUM_SECONDS, y: velocityY * MOMENTUM_SECONDS };
      transform.set(withTiming(translatePhoto(transform.get(), momentum, bounds), TIMING));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDistance(sizes.touchTarget)
    .onStart(({ x, y }) => {
      scheduleOnRN(toggleZoom, { x, y });
    });

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    style,
    isZoomed,
    toggleZoom,
    zoomOut,
  };
}
