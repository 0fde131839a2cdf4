import type { Size } from '@starwend/core';
import { memo } from 'react';

import { computeFittedDrawing, type FittedPathOptions } from './fitted-drawing';
import { createPathPicture } from './path-picture';
import { RasterImage } from '../ui/RasterImage';

export type CheckpointPathThumbnailProps = FittedPathOptions & Size;

/** A whole path, for list cells. It draws when a prop changes, so keep `shape` and `states` stable. */
export const CheckpointPathThumbnail = memo(function CheckpointPathThumbnail({
  width,
  height,
  ...options
}: CheckpointPathThumbnailProps) {
  const picture = createPathPicture(computeFittedDrawing(options, { width, height }));

  return (
    <RasterImage
      width={width}
      height={height}
      pixelsPerPoint={2}
      draw={(canvas) => canvas.drawPicture(picture)}
    />
  );
});
