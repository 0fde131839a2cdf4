import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { computeFittedDrawing, type FittedPathOptions } from './fitted-drawing';
import { createPathPicture } from './path-picture';
import { useLayoutSize } from '../../hooks/useLayoutSize';

export interface CheckpointPathPreviewProps extends FittedPathOptions {
  /** Must give the view a height. */
  style: StyleProp<ViewStyle>;
}

/** A decorative drawing of a whole path. In a list, use `CheckpointPathThumbnail`. */
export const CheckpointPathPreview = memo(function CheckpointPathPreview({
  style,
  ...options
}: CheckpointPathPreviewProps) {
  const [size, handleLayout] = useLayoutSize();

  return (
    <View aria-hidden style={style} onLayout={handleLayout}>
      {size.height > 0 && (
        <Canvas style={{ position: 'absolute', ...size }}>
          <Picture picture={createPathPicture(computeFittedDrawing(options, size))} />
        </Canvas>
      )}
    </View>
  );
});
