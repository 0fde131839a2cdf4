import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { usePreviewState } from '../preview-state';
import { createFakeNotifier, type FakeNotifier } from './fake-notifier';

type NotificationQueue = Pick<FakeNotifier, 'scheduled' | 'delivered'>;

/** A copy of the fake notifier's queue that outlives a reload, as the system's outlives the app. */
export const useNotificationQueue = create<NotificationQueue>()(
  persist((): NotificationQueue => ({ scheduled: [], delivered: [] }), {
    name: 'starwend.preview.notifications',
  }),
);

/** Returns the fake notifier with its permission bound to the preview's state. */
export function createPreviewNotifier(): FakeNotifier {
  const notifier = createFakeNotifier(() => {
    const { scheduled, delivered, permissionStatus } = notifier;
    useNotificationQueue.setState({ scheduled, delivered });
    usePreviewState.setState({ notificationPermission: permissionStatus });
  });

  Object.assign(notifier, useNotificationQueue.getState());
  notifier.permissionStatus = usePreviewState.getState().notificationPermission;
  usePreviewState.subscribe(({ notificationPermission }) => {
    notifier.permissionStatus = notificationPermission;
  });
  return notifier;
}
