import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Size } from '@starwend/core';
import { Image } from 'expo-image';

export interface RasterImageProps extends Size {
  pixelsPerPoint: number;
  draw: (canvas: SkCanvas) => void;
}

function renderDataUri({ width, height, pixelsPerPoint, draw }: RasterImageProps) {
  const surface = Skia.Surface.Make(
    Math.ceil(width * pixelsPerPoint),
    Math.ceil(height * pixelsPerPoint),
  );
  if (!surface) return undefined;

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(pixelsPerPoint, pixelsPerPoint);
  draw(canvas);
  const image = surface.makeImageSnapshot();
  const base64 = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return `data:image/png;base64,${base64}`;
}

/**
 * A decorative Skia drawing for list cells, where a canvas each would hold a GPU surface.
 * It draws on every render, so its parent must be memoized.
 */
export function RasterImage(props: RasterImageProps) {
  return (
    <Image
      aria-hidden
      cachePolicy="memory"
      source={renderDataUri(props)}
      style={{ width: props.width, height: props.height }}
    />
  );
}
