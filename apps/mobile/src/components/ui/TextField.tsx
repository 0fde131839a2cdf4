import { countCharacters } from '@starwend/core';
import { useState } from 'react';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, getInputBoxStyle } from './Field';
import { formatNumber } from '../../lib/formatters';

export interface TextFieldProps extends Omit<AppTextInputProps, 'onBlur' | 'onFocus'> {
  value: string;
  /** The limit that the counter shows. Longer text is kept, for `error` to explain. */
  characterLimit: number;
  error?: string;
}

export function TextField({ characterLimit, error, style, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value);
  const counter = `${formatNumber(characterCount)}/${formatNumber(characterLimit)}`;

  return (
    <Field
      label={inputProps.label}
      note={isFocused || characterCount > characterLimit ? counter : undefined}
      error={error}
    >
      <AppTextInput
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[getInputBoxStyle({ isFocused, hasError: error !== undefined }), style]}
      />
    </Field>
  );
}
