import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { FatalErrorScreen } from '../src/components/startup/FatalErrorScreen';
import { StartupGate } from '../src/components/startup/StartupGate';
import { useIsMotionReduced } from '../src/providers/MotionProvider';
import { PlatformProviders } from '../src/providers/PlatformProviders';

// A deep link opens above the home screen, so that Back has somewhere to go.
export const unstable_settings = { anchor: 'index' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <FatalErrorScreen title="Something went wrong" onRetry={() => void retry()} />;
}

function RootStack() {
  const isMotionReduced = useIsMotionReduced();

  return (
    <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
      <Stack.Screen name="index" />
      <Stack.Screen name="goals/[goalId]/summary" options={{ animation: 'fade' }} />
      {/* On iOS, the back gesture would take the swipe to the previous photo. */}
      <Stack.Screen name="journal/photo" options={{ animation: 'fade', gestureEnabled: false }} />
    </Stack>
  );
}

export default function RootLayout() {
  return (
    <PlatformProviders>
      <StatusBar style="light" />
      <StartupGate>
        <RootStack />
      </StartupGate>
    </PlatformProviders>
  );
}
