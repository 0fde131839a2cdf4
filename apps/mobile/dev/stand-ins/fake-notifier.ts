import {
  getTimestamp,
  toLocalTime,
  type Clock,
  type Notifier,
  type PermissionStatus,
  type ScheduledNotification,
  type TimeOfDay,
  type Timestamp,
} from '@starwend/core';

export interface FakeNotification extends ScheduledNotification {
  fireAt?: Timestamp;
  dailyTime?: TimeOfDay;
}

type TapListener = (checkpointId: string | null) => void;

export interface FakeNotifier extends Notifier {
  permissionStatus: PermissionStatus;
  /** What the user answers to the permission prompt. */
  promptResult: PermissionStatus;
  scheduled: FakeNotification[];
  delivered: FakeNotification[];
  /** The calls so far that change something, oldest first. */
  calls: (keyof Notifier)[];
  /** Delivers a scheduled notification now. A daily one also stays scheduled. */
  fireNotification(id: string): void;
  /** Delivers each notification whose `fireAt` has passed or whose `dailyTime` is this minute. */
  fireDueNotifications(clock: Clock): void;
  /** A tap with no subscriber waits for one, as the tap that launches the app does. */
  tapNotification(checkpointId: string | null): void;
}

/** `onChange` follows each recorded call and each delivery. */
export function createFakeNotifier(onChange?: () => void): FakeNotifier {
  const tapListeners = new Set<TapListener>();
  const unreportedTaps: (string | null)[] = [];

  function recordCall(method: keyof Notifier): void {
    notifier.calls.push(method);
    onChange?.();
  }

  function addNotification(method: keyof Notifier, fields: Omit<FakeNotification, 'id'>): string {
    const id = crypto.randomUUID();
    notifier.scheduled = [...notifier.scheduled, { ...fields, id }];
    recordCall(method);
    return id;
  }

  const notifier: FakeNotifier = {
    permissionStatus: 'undetermined',
    promptResult: 'granted',
    scheduled: [],
    delivered: [],
    calls: [],
    getPermissionStatus: async () => notifier.permissionStatus,
    async requestPermission() {
      if (notifier.permissionStatus === 'undetermined') {
        notifier.permissionStatus = notifier.promptResult;
      }
      recordCall('requestPermission');
      return notifier.permissionStatus;
    },
    scheduleNotification: async (fireAt, content) =>
      addNotification('scheduleNotification', { ...content, fireAt: fireAt.toISOString() }),
    scheduleDailyNotification: async (dailyTime, content) =>
      addNotification('scheduleDailyNotification', { ...content, dailyTime }),
    async cancelNotification(id) {
      notifier.scheduled = notifier.scheduled.filter((notification) => notification.id !== id);
      recordCall('cancelNotification');
    },
    getScheduledNotifications: async () => notifier.scheduled,
    async dismissAllNotifications() {
      notifier.delivered = [];
      recordCall('dismissAllNotifications');
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      unreportedTaps.splice(0).forEach((checkpointId) => listener(checkpointId));
      return () => tapListeners.delete(listener);
    },
    fireNotification(id) {
      const notification = notifier.scheduled.find((candidate) => candidate.id === id);
      if (!notification) throw new Error(`No scheduled notification has id ${id}`);

      if (!notification.dailyTime) {
        notifier.scheduled = notifier.scheduled.filter((other) => other.id !== id);
      }
      notifier.delivered = [...notifier.delivered.filter((other) => other.id !== id), notification];
      onChange?.();
    },
    fireDueNotifications(clock) {
      const now = getTimestamp(clock);
      const localTime = toLocalTime(now, clock.getTimeZone());
      for (const { id, fireAt, dailyTime } of notifier.scheduled) {
        if (fireAt ? fireAt <= now : dailyTime === localTime) notifier.fireNotification(id);
      }
    },
    tapNotification(checkpointId) {
      if (tapListeners.size === 0) unreportedTaps.push(checkpointId);
      tapListeners.forEach((listener) => listener(checkpointId));
    },
  };
  return notifier;
}
