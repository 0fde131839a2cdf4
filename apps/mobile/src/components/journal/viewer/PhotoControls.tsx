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
          icon="chevron-left"
          disabled={index === 0}
          onPress={() => onShowPhoto(index - 1)}
        />
      )}
      <IconButton
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        icon={isZoomed ? 'zoom-out' : 'zoom-in'}
        onPress={onToggleZoom}
      />
      {photoCount > 1 && (
        <IconButton
          label="Next photo"
          icon="chevron-right"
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
