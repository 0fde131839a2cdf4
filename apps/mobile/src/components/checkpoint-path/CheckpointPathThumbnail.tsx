import { Skia } from '@shopify/react-native-skia';
import type { Size } from '@starwend/core';
import { Image } from 'expo-image';
import { memo } from 'react';

import { computeFittedDrawing, type FittedPathOptions } from './fitted-drawing';
import { createPathPicture } from './path-picture';

export type CheckpointPathThumbnailProps = FittedPathOptions & Size;

const PIXELS_PER_POINT = 2;

function renderDataUri({ width, height, ...options }: CheckpointPathThumbnailProps) {
  const surface = Skia.Surface.Make(
    Math.ceil(width * PIXELS_PER_POINT),
    Math.ceil(height * PIXELS_PER_POINT),
  );
  if (!surface) return undefined;

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  canvas.drawPicture(createPathPicture(computeFittedDrawing(options, { width, height })));
  const image = surface.makeImageSnapshot();
  const base64 = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return `data:image/png;base64,${base64}`;
}

/**
 * A decorative image of a whole path, for list cells: a canvas per cell would each hold a GPU
 * surface. It is drawn again whenever a prop changes, so `shape` and `states` must be stable.
 */
export const CheckpointPathThumbnail = memo(function CheckpointPathThumbnail(
  props: CheckpointPathThumbnailProps,
) {
  return (
    <Image
      aria-hidden
      cachePolicy="none"
      source={renderDataUri(props)}
      style={{ width: props.width, height: props.height }}
    />
  );
});
