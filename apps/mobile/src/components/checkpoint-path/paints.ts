import { PaintStyle, Skia, TileMode, type SkPaint } from '@shopify/react-native-skia';

export function createFillPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

export function createStrokePaint(color: string, width: number): SkPaint {
  const paint = createFillPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  return paint;
}

/** The gradient is centered on the origin. Each stop is a position from 0 to 1 and a color. */
export function createRadialPaint(radius: number, stops: [number, string][]): SkPaint {
  const paint = Skia.Paint();
  paint.setShader(
    Skia.Shader.MakeRadialGradient(
      { x: 0, y: 0 },
      radius,
      stops.map(([, color]) => Skia.Color(color)),
      stops.map(([position]) => position),
      TileMode.Clamp,
    ),
  );
  return paint;
}
