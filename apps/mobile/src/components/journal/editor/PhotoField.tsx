import { MAX_PHOTO_COUNT } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors, spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { PhotoThumbnails } from '../photos/PhotoThumbnails';

export interface PhotoFieldProps {
  paths: string[];
  isImporting: boolean;
  onAdd: () => void;
  onRemove: (path: string) => void;
}

const LIMIT_MESSAGE = 'An entry holds up to three photos.';

export function PhotoField({ paths, isImporting, onAdd, onRemove }: PhotoFieldProps) {
  const isAtLimit = paths.length >= MAX_PHOTO_COUNT;
  useAnnouncement(isAtLimit ? LIMIT_MESSAGE : undefined);

  return (
    <View style={styles.field}>
      <AppText role="heading" variant="overline" color={colors.textMuted}>
        Photo stamps · {paths.length} of {MAX_PHOTO_COUNT}
      </AppText>
      <PhotoThumbnails paths={paths} onRemove={isImporting ? undefined : onRemove} />
      <Button
        label="Add photo"
        variant="secondary"
        size="compact"
        icon="image-plus"
        disabled={isAtLimit}
        isBusy={isImporting}
        onPress={onAdd}
      />
      {isAtLimit && (
        <AppText variant="small" color={colors.textMuted} align="center">
          {LIMIT_MESSAGE}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm + spacing.xxs },
});
