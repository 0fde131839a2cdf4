import { useEffect, useState } from 'react';

import { navigateBack } from '../lib/navigation';

/**
 * `exitScreen` goes back once, however often it is called. It does so after a render in which
 * `isExiting` is true, so that the screen can turn its discard guard off.
 */
export function useScreenExit() {
  const [isExiting, setIsExiting] = useState(false);

  useEffect(() => {
    if (isExiting) navigateBack();
  }, [isExiting]);

  return { isExiting, exitScreen: () => setIsExiting(true) };
}
