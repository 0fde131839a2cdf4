import {
  splitTimeOfDay,
  type NotificationContent,
  type Notifier,
  type PermissionStatus,
} from '@starwend/core';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationRequest,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

const { DAILY, DATE } = SchedulableTriggerInputTypes;

const CHANNEL_ID = 'reminders';

/** Returns the channel as the user has configured it, or `null` on iOS, which has no channels. */
async function ensureChannel() {
  if (Platform.OS !== 'android') return null;
  return setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
  });
}

function readContent({ content }: NotificationRequest): NotificationContent {
  const checkpointId = content.data?.checkpointId;
  return {
    title: content.title ?? '',
    body: content.body ?? '',
    checkpointId: typeof checkpointId === 'string' ? checkpointId : null,
  };
}

/** With `identifier`, the request replaces the one that has it. */
async function scheduleRequest(
  trigger: SchedulableNotificationTriggerInput,
  { title, body, checkpointId }: NotificationContent,
  identifier?: string,
): Promise<string> {
  await ensureChannel();
  return scheduleNotificationAsync({
    identifier,
    // iOS stores the data as a property list, which has no null.
    content: { title, body, data: checkpointId ? { checkpointId } : {} },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

/** A force stop clears Android's alarms but not the library's list of them. */
async function restoreAlarms(requests: NotificationRequest[]): Promise<void> {
  for (const request of requests) {
    const { identifier, trigger } = request;
    if (!trigger || !('type' in trigger)) continue;

    // The library reports a date trigger's timestamp as `value`, and drops one that has passed.
    if ('value' in trigger && Number(trigger.value) > Date.now()) {
      const date = Number(trigger.value);
      await scheduleRequest({ type: DATE, date }, readContent(request), identifier);
    } else if (trigger.type === DAILY) {
      await scheduleRequest(trigger, readContent(request), identifier);
    }
  }
}

export function createNotifier(): Notifier {
  let hasRequestedPermission = false;
  let shouldRestoreAlarms = Platform.OS === 'android';

  // Without a handler, a reminder that fires while the app is open is not shown.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  async function getPermissionStatus(): Promise<PermissionStatus> {
    const channel = await ensureChannel();
    if (channel?.importance === AndroidImportance.NONE) return 'denied';

    // Android 13 has the status "denied" before its first prompt, so `canAskAgain` decides.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain && !hasRequestedPermission ? 'undetermined' : 'denied';
  }

  return {
    getPermissionStatus,
    async requestPermission() {
      await ensureChannel();
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      hasRequestedPermission = true;
      return getPermissionStatus();
    },
    scheduleNotification: (fireAt, content) =>
      scheduleRequest({ type: DATE, date: fireAt }, content),
    scheduleDailyNotification: (time, content) =>
      scheduleRequest({ type: DAILY, ...splitTimeOfDay(time) }, content),
    cancelNotification: cancelScheduledNotificationAsync,
    async getScheduledNotifications() {
      const requests = await getAllScheduledNotificationsAsync();
      if (shouldRestoreAlarms) {
        shouldRestoreAlarms = false;
        await restoreAlarms(requests);
      }
      return requests.map((request) => ({ id: request.identifier, ...readContent(request) }));
    },
    dismissAllNotifications: dismissAllNotificationsAsync,
    subscribeToTaps(listener) {
      // The library stores a response before it emits it, so clearing it reports each tap once.
      function reportLastResponse() {
        const response = getLastNotificationResponse();
        if (!response) return;
        clearLastNotificationResponse();
        listener(readContent(response.notification.request).checkpointId);
      }

      const subscription = addNotificationResponseReceivedListener(reportLastResponse);
      reportLastResponse();
      return () => subscription.remove();
    },
  };
}
