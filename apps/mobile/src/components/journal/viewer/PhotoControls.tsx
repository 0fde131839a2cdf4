import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { IconButton } from '../../ui/IconButton';

export interface PhotoControlsProps {
  index: number;
  photoCount: number;
  isZoomed: boolean;
  onShowPhoto: (index: number) => void;
  onToggleZoom: () => void;
}

/** Buttons that do what the viewer's gestures do. */
export function PhotoControls({
  index,
  photoCount,
  isZoomed,
  onShowPhoto,
  onToggleZoom,
}: PhotoControlsProps) {
  return (
    <View style={styles.controls}>
      {photoCount > 1 && (
        <IconButton
          label="Previous photo"
          icon={ChevronLeft}
          disabled={index === 0}
          onPress={() => onShowPhoto(index - 1)}
        />
      )}
      <IconButton
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        icon={isZoomed ? ZoomOut : ZoomIn}
        onPress={onToggleZoom}
      />
      {photoCount > 1 && (
        <IconButton
          label="Next photo"
          icon={ChevronRight}
          disabled={index === photoCount - 1}
          onPress={() => onShowPhoto(index + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
});
