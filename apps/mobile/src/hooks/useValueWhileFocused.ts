import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/**
 * Returns `value` as it was when the screen last had focus, so that a covered screen has nothing
 * new to render. Returns `undefined` until the screen has had focus.
 */
export function useValueWhileFocused<Value>(value: Value): Value | undefined {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState<Value>();
  if (isFocused && heldValue !== value) setHeldValue(value);

  return heldValue;
}
