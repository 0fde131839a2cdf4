import { MAX_PHOTO_COUNT } from '@starwend/core';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from './PhotoImage';
import { colors, radii, sizes, spacing } from '../../../theme';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';

export interface PhotoThumbnailsProps {
  paths: string[];
  /** Gives each photo a Remove button. */
  onRemove?: (path: string) => void;
}

function navigateToPhoto(paths: string[], index: number): void {
  router.navigate({ pathname: '/journal/photo', params: { paths: paths.join(), index } });
}

/** A row of square thumbnails, each of which opens the photo viewer. */
export function PhotoThumbnails({ paths, onRemove }: PhotoThumbnailsProps) {
  if (paths.length === 0) return null;

  return (
    <View style={styles.row}>
      {paths.map((path, index) => (
        <View key={index} style={styles.column}>
          <PressableScale
            label={`Open photo ${index + 1} of ${paths.length}`}
            onPress={() => navigateToPhoto(paths, index)}
            style={styles.thumbnail}
          >
            <PhotoImage path={path} />
          </PressableScale>
          {onRemove && (
            <PressableScale
              key={path}
              label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(path)}
              style={styles.removeButton}
            >
              <View style={styles.removeBadge}>
                <Icon name="x" size={sizes.iconSmall} color={colors.highlight} />
              </View>
            </PressableScale>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { width: `${100 / MAX_PHOTO_COUNT}%`, paddingHorizontal: spacing.xs },
  thumbnail: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceTranslucent,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: spacing.xs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs + spacing.xxs,
  },
  removeBadge: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.scrim },
});
