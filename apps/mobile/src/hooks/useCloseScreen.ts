import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useCallback } from 'react';

/**
 * Returns a function that removes the calling screen from the stack. Unlike `router.back`, it
 * removes no other screen if it is called twice or while the screen is covered.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();

  return useCallback(
    () => navigation.dispatch((stack) => ({ ...StackActions.pop(), target: stack.key })),
    [navigation],
  );
}
