import type { Point, Size } from '@starwend/core';
import { clamp } from 'react-native-reanimated';

/** `x` and `y` are the offset of the photo's center from the viewport's center. */
export type ZoomTransform = Record<'scale' | 'x' | 'y', number>;

export interface ZoomBounds {
  viewport: Size;
  /** The photo's width divided by its height. At scale 1 the photo fits inside the viewport. */
  aspectRatio: number;
}

const MAX_SCALE = 5;

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** Moves the photo by `delta`, but never so far that one of its edges enters the viewport. */
export function translatePhoto(
  { scale, x, y }: ZoomTransform,
  delta: Point,
  { viewport, aspectRatio }: ZoomBounds,
): ZoomTransform {
  'worklet';
  const photoWidth = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(0, (photoWidth - viewport.width) / 2);
  const maxY = Math.max(0, (photoWidth / aspectRatio - viewport.height) / 2);
  return { scale, x: clamp(x + delta.x, -maxX, maxX), y: clamp(y + delta.y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping the same part of the photo under `focalPoint`. */
export function scalePhoto(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const delta = {
    x: (bounds.viewport.width / 2 + transform.x - focalPoint.x) * growth,
    y: (bounds.viewport.height / 2 + transform.y - focalPoint.y) * growth,
  };
  return translatePhoto({ scale, x: transform.x, y: transform.y }, delta, bounds);
}
