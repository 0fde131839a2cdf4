import { Image } from 'react-native';

import type { IconProps } from './Icon';
import markerImage from '../../../assets/images/marker.png';

/** The filled shape of a done checkpoint. The icon font has only outlines. */
export function DoneMarkerIcon({ size, color }: Omit<IconProps, 'name'>) {
  return (
    <Image
      aria-hidden
      source={markerImage}
      tintColor={color}
      style={{ width: size, height: size }}
    />
  );
}
