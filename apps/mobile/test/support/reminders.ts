import type { PermissionStatus } from '@starwend/core';
import { act } from '@testing-library/react-native';

import { flushUpdates, launchApp, setAppState } from './render-app';
import { createTestServices, type TestServices, type TestServicesOptions } from './test-services';

/** Launches the app with the notification permission already set to `permissionStatus`. */
export async function renderWithPermission(
  permissionStatus: PermissionStatus,
  { url, ...options }: TestServicesOptions & { url?: string },
): Promise<TestServices> {
  const services = await createTestServices(options);
  services.notifier.permissionStatus = permissionStatus;
  await launchApp(services, url);
  return services;
}

export async function returnToApp(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

export async function tapNotification(
  { notifier }: TestServices,
  checkpointId: string | null,
): Promise<void> {
  act(() => notifier.tapNotification(checkpointId));
  await flushUpdates();
}

/** Returns the sorted `YYYY-MM-DDTHH:mm` UTC time, or `dailyTime`, of each pending notification. */
export function getScheduledTimes({ notifier }: TestServices) {
  return notifier.scheduled
    .map(({ fireAt, dailyTime }) => dailyTime ?? fireAt?.slice(0, 16))
    .sort();
}
