import { useEffect, useState } from 'react';

import { useCloseScreen } from './useCloseScreen';

/**
 * `exitScreen` closes the screen after a render in which `isExiting` is true, so that the screen
 * can turn its discard guard off.
 */
export function useScreenExit() {
  const closeScreen = useCloseScreen();
  const [isExiting, setIsExiting] = useState(false);

  useEffect(() => {
    if (isExiting) closeScreen();
  }, [closeScreen, isExiting]);

  return { isExiting, exitScreen: () => setIsExiting(true) };
}
