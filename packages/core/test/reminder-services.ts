import { createFakeNotifier } from '@starwend/preview/stand-ins/fake-notifier';

import { createCoreServices } from './core-services';

/** Returns the core services with a fake notifier whose permission is granted. */
export async function createReminderServices() {
  const notifier = createFakeNotifier();
  notifier.permissionStatus = 'granted';
  return { ...(await createCoreServices()), notifier };
}
