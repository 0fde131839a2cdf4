import {
  getDestinationError,
  getTitleError,
  MAX_DESTINATION_LENGTH,
  MAX_TITLE_LENGTH,
} from '@starwend/core';

import { joinLines } from './join-lines';
import { useDraft, useUpdateDraft, useVisibleError } from '../../hooks/useDraft';
import type { SequencedInputProps } from '../../hooks/useInputSequence';
import { TextField } from '../ui/TextField';

const fieldSpecs = {
  title: {
    label: 'Title',
    placeholder: 'What do you want to do?',
    characterLimit: MAX_TITLE_LENGTH,
    getError: getTitleError,
  },
  destination: {
    label: 'Destination',
    placeholder: 'What does done look like?',
    characterLimit: MAX_DESTINATION_LENGTH,
    getError: getDestinationError,
  },
};

export interface DraftTextFieldProps {
  field: keyof typeof fieldSpecs;
  inputProps: SequencedInputProps | undefined;
}

export function DraftTextField({ field, inputProps }: DraftTextFieldProps) {
  const { getError, ...fieldProps } = fieldSpecs[field];
  const value = useDraft((draft) => draft[field]);
  const error = useVisibleError(value, getError);
  const updateDraft = useUpdateDraft();

  function setText(text: string) {
    updateDraft((draft) => ({ ...draft, [field]: field === 'title' ? joinLines(text) : text }));
  }

  return (
    <TextField
      {...fieldProps}
      {...inputProps}
      multiline
      scrollEnabled={false}
      value={value}
      error={error}
      onChangeText={setText}
    />
  );
}
