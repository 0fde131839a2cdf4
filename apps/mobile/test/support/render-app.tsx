import path from 'node:path';

import { act, cleanupAsync, screen, userEvent } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { createTestServices, type TestServices, type TestServicesOptions } from './test-services';
import { dismissToast } from '../../src/lib/toast-store';
import { DeviceServicesContext } from '../../src/providers/services';

const ROUTES_DIRECTORY = path.join(__dirname, '../../app');

// With a cold transform cache, loading the routes inside a test could exceed its timeout.
const loadRoute = getMockContext(ROUTES_DIRECTORY);
for (const routePath of loadRoute.keys()) loadRoute(routePath);

/** A query that depends on another needs one more timer tick. No screen chains more than this. */
const MAX_UPDATE_DEPTH = 6;

let isAppRunning = false;
const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** Advances the fake timers and applies the resulting updates. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending queries, mutations and navigation finish. */
export async function flushUpdates(): Promise<void> {
  for (let tick = 0; tick < MAX_UPDATE_DEPTH; tick += 1) await advanceTime(1);
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await flushUpdates();
}

/** Reanimated unregisters its callbacks on timers, which must run before a launch resets them. */
async function closeApp(): Promise<void> {
  if (!isAppRunning) return;
  isAppRunning = false;
  await cleanupAsync();
  await flushUpdates();
}

afterEach(closeApp);

/** Starts the app's real routes on `services` and waits for the first screen. */
export async function launchApp(services: TestServices, url = '/'): Promise<void> {
  isAppRunning = true;
  dismissToast();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }: PropsWithChildren) => (
      <DeviceServicesContext value={services}>{children}</DeviceServicesContext>
    ),
  });
  await flushUpdates();
}

/** Kills the app and launches it again on the same storage. */
export async function restartApp(services: TestServices, url?: string): Promise<void> {
  await closeApp();
  await launchApp(services, url);
}

export async function renderApp({
  url,
  ...options
}: TestServicesOptions & { url?: string } = {}): Promise<TestServices> {
  const services = await createTestServices(options);
  await launchApp(services, url);
  return services;
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Replaces the text of the input that has `label`. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await flushUpdates();
}
