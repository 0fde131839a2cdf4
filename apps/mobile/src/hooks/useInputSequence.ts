import { createRef, useMemo, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface SequencedInputProps extends Pick<
  TextInputProps,
  'onSubmitEditing' | 'returnKeyType' | 'submitBehavior'
> {
  ref: Ref<TextInput>;
}

/** Returns props for each input, so that Return focuses the next one and blurs the last. */
export function useInputSequence(inputCount: number): SequencedInputProps[] {
  return useMemo(() => {
    const refs = Array.from({ length: inputCount }, () => createRef<TextInput>());

    return refs.map((ref, index) => {
      const nextRef = refs[index + 1];
      return {
        ref,
        returnKeyType: nextRef ? 'next' : 'done',
        submitBehavior: nextRef ? 'submit' : 'blurAndSubmit',
        onSubmitEditing: () => nextRef?.current?.focus(),
      };
    });
  }, [inputCount]);
}
