import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';

import { BackgroundTasks } from './BackgroundTasks';
import { FatalErrorScreen } from './FatalErrorScreen';
import { useSettings } from '../../hooks/useSettings';
import { useStartup } from '../../hooks/useStartup';
import { CalendarProvider } from '../../providers/CalendarProvider';
import { MotionProvider } from '../../providers/MotionProvider';
import { ServicesContext } from '../../providers/services';

function StartedApp({ children }: PropsWithChildren) {
  const { reduceMotion } = useSettings();

  useEffect(() => hideSplashScreen(), []);

  return (
    <MotionProvider isReducedInSettings={reduceMotion}>
      <CalendarProvider>
        {children}
        <BackgroundTasks />
      </CalendarProvider>
    </MotionProvider>
  );
}

/** Keeps the splash screen up until storage has opened or has failed to open. */
export function StartupGate({ children }: PropsWithChildren) {
  const { data: services, errorUpdateCount, refetch } = useStartup();

  if (services) {
    return (
      <ServicesContext value={services}>
        <StartedApp>{children}</StartedApp>
      </ServicesContext>
    );
  }
  if (errorUpdateCount === 0) return null;

  return (
    <FatalErrorScreen
      title="Couldn't open your sky"
      message="Nothing has been deleted. Check that your phone has some free space, then try again."
      onRetry={() => void refetch()}
    />
  );
}
