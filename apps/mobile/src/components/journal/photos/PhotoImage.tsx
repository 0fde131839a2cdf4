import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../providers/services';
import { colors, motion, sizes, spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';

export interface PhotoImageProps extends Pick<
  ImageProps,
  'accessibilityLabel' | 'accessible' | 'allowDownscaling' | 'contentFit' | 'onLoad'
> {
  /** Relative to the documents directory. */
  path: string;
}

/** Fills its parent with a stored photo, or with a placeholder if the file cannot be loaded. */
export function PhotoImage({ path, ...imageProps }: PhotoImageProps) {
  const { fileStore } = useServices();
  // A list recycles this component for other photos, so the failure is tied to its path.
  const [failedPath, setFailedPath] = useState<string>();

  if (failedPath === path) {
    return (
      <View style={styles.placeholder}>
        <Icon name="image-off" size={sizes.icon} color={colors.textMuted} />
        <AppText
          variant="small"
          color={colors.textMuted}
          align="center"
          maxFontSizeMultiplier={1.1}
        >
          Photo missing
        </AppText>
      </View>
    );
  }

  return (
    <Image
      {...imageProps}
      source={{ uri: fileStore.resolveUri(path) }}
      recyclingKey={path}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      transition={motion.fastMs}
      onError={() => setFailedPath(path)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm + spacing.xxs,
  },
});
