import type {
  Notifier,
  PermissionStatus,
  ScheduledNotification,
  TimeOfDay,
  Timestamp,
} from '@starwend/core';

export type FakeNotification = ScheduledNotification & {
  fireAt?: Timestamp;
  dailyTime?: TimeOfDay;
};

export interface FakeNotifier extends Notifier {
  permissionStatus: PermissionStatus;
  scheduled: FakeNotification[];
  tapNotification(checkpointId: string | null): void;
}

export function createFakeNotifier(): FakeNotifier {
  const tapListeners = new Set<(checkpointId: string | null) => void>();
  let lastId = 0;

  function addNotification(notification: Omit<FakeNotification, 'id'>): string {
    lastId += 1;
    notifier.scheduled.push({ ...notification, id: String(lastId) });
    return String(lastId);
  }

  const notifier: FakeNotifier = {
    permissionStatus: 'undetermined',
    scheduled: [],
    getPermissionStatus: async () => notifier.permissionStatus,
    async requestPermission() {
      if (notifier.permissionStatus === 'undetermined') notifier.permissionStatus = 'granted';
      return notifier.permissionStatus;
    },
    scheduleNotification: async (fireAt, content) =>
      addNotification({ ...content, fireAt: fireAt.toISOString() }),
    scheduleDailyNotification: async (dailyTime, content) =>
      addNotification({ ...content, dailyTime }),
    async cancelNotification(id) {
      notifier.scheduled = notifier.scheduled.filter((notification) => notification.id !== id);
    },
    getScheduledNotifications: async () => [...notifier.scheduled],
    dismissAllNotifications: () => Promise.resolve(),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tapNotification: (checkpointId) => tapListeners.forEach((listener) => listener(checkpointId)),
  };
  return notifier;
}
