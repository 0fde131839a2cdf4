import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { spacing } from '../../../theme';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { IconButton } from '../../ui/IconButton';

export interface EditorFooterProps {
  error: string | undefined;
  canAddPhoto: boolean;
  canSave: boolean;
  isSaving: boolean;
  onAddPhoto: () => void;
  onSave: () => void;
}

/** Keeps the error and Save in view, and Add photo too while the keyboard covers the photos. */
export function EditorFooter({
  error,
  canAddPhoto,
  canSave,
  isSaving,
  onAddPhoto,
  onSave,
}: EditorFooterProps) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <>
      <FieldError message={error} />
      <View style={styles.buttons}>
        {isKeyboardVisible && (
          <IconButton
            label="Add photo"
            icon="image-plus"
            disabled={!canAddPhoto}
            onPress={onAddPhoto}
          />
        )}
        <Button
          label="Save entry"
          disabled={!canSave}
          isBusy={isSaving}
          onPress={onSave}
          style={styles.save}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  save: { flex: 1 },
});
