import { MAX_LIST_TEXT_LENGTH } from '@starwend/core';
import { StyleSheet } from 'react-native';

import { useDraft } from '../../../hooks/useDraft';
import { colors } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { TextField } from '../../ui/TextField';

export interface ListTextInputProps {
  text: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

export function ListTextInput({ text, error, onChange }: ListTextInputProps) {
  const exampleDate = useDraft((draft) => draft.validRange.targetDate);

  return (
    <>
      <AppText color={colors.textMuted}>
        One checkpoint per line, from your notes, a chat or a spreadsheet.
      </AppText>
      <TextField
        label="Your list"
        placeholder={`Pick a route\nRun 5 km\nRace day ${exampleDate}`}
        autoFocus
        multiline
        textAlignVertical="top"
        characterLimit={MAX_LIST_TEXT_LENGTH}
        value={text}
        error={error}
        onChangeText={onChange}
        style={styles.input}
      />
      <AppText variant="small" color={colors.textMuted}>
        Bullets and numbering are tidied away. To date a line, start or end it with a date written
        like {exampleDate}.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  // A long list scrolls inside the input, which keeps the error below it in view.
  input: { minHeight: 168, maxHeight: 264 },
});
