import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from '../../src/device/notifier';

// The library's index needs native modules that jest-expo lacks. Its enums are the real ones.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';

const CONTENT = { title: 'Run 5 km', body: 'Due today · Run', checkpointId: 'checkpoint-1' };
const REQUEST = {
  identifier: 'request-1',
  content: { title: 'Run 5 km', body: 'Due today · Run', data: { checkpointId: 'checkpoint-1' } },
};

function getScheduledRequests() {
  return library.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

/** Stores the response and then emits it, as the native modules do. */
function emitTap(request) {
  const response = { notification: { request } };
  library.getLastNotificationResponse.mockReturnValue(response);
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date('2025-01-01T12:00:00Z') });
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
});

describe('scheduling', () => {
  it('uses a date trigger on the reminders channel for a checkpoint', async () => {
    const date = new Date('2025-02-01T09:00:00Z');

    await createNotifier().scheduleNotification(date, CONTENT);

    expect(getScheduledRequests()).toEqual([
      { content: REQUEST.content, trigger: { type: 'date', date, channelId: 'reminders' } },
    ]);
  });

  it('uses a daily trigger with no null in its data for the daily reminder', async () => {
    await createNotifier().scheduleDailyNotification('00:05', { ...CONTENT, checkpointId: null });

    expect(getScheduledRequests()).toEqual([
      {
        content: { ...REQUEST.content, data: {} },
        trigger: { type: 'daily', hour: 0, minute: 5, channelId: 'reminders' },
      },
    ]);
  });

  it('creates the channel on Android only', async () => {
    await createNotifier().scheduleDailyNotification('20:00', CONTENT);

    const channel = { name: 'Reminders', importance: Notifications.AndroidImportance.HIGH };
    expect(library.setNotificationChannelAsync.mock.calls).toEqual(
      isAndroid ? [['reminders', channel]] : [],
    );
  });

  it('lists the queue with each content and ID', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);

    expect(await createNotifier().getScheduledNotifications()).toEqual([
      { id: 'request-1', ...CONTENT },
    ]);
  });

  it("sets Android's upcoming alarms again once per launch, under the same IDs", async () => {
    const channelId = 'reminders';
    const date = Date.parse('2025-02-01T09:00:00Z');
    const dailyTrigger = { type: 'daily', hour: 20, minute: 0, channelId };
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      { ...REQUEST, identifier: 'past', trigger: { type: 'date', value: Date.now() - 1 } },
      { ...REQUEST, identifier: 'upcoming', trigger: { type: 'date', value: date } },
      { ...REQUEST, identifier: 'daily', trigger: dailyTrigger },
    ]);
    const notifier = createNotifier();

    await notifier.getScheduledNotifications();
    await notifier.getScheduledNotifications();

    const expectedRequests = [
      { identifier: 'upcoming', trigger: { type: 'date', date, channelId } },
      { identifier: 'daily', trigger: dailyTrigger },
    ];
    expect(getScheduledRequests()).toMatchObject(isAndroid ? expectedRequests : []);
  });

  it('shows a notification that fires while the app is open', async () => {
    createNotifier();

    const [handler] = library.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

describe('permission', () => {
  it.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ])('is %s for %j', async (expectedStatus, response) => {
    library.getPermissionsAsync.mockResolvedValue(response);

    expect(await createNotifier().getPermissionStatus()).toBe(expectedStatus);
  });

  it('is denied after a refusal, even if the system could ask again', async () => {
    library.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    expect(await createNotifier().requestPermission()).toBe('denied');
  });

  it("is denied while the user has turned off Android's channel", async () => {
    library.getPermissionsAsync.mockResolvedValue({ granted: true });
    library.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await createNotifier().getPermissionStatus()).toBe(isAndroid ? 'denied' : 'granted');
  });

  it("is requested after Android's channel exists", async () => {
    const events = [];
    library.getPermissionsAsync.mockResolvedValue({ granted: true });
    library.setNotificationChannelAsync.mockImplementation(async () => void events.push('channel'));
    library.requestPermissionsAsync.mockImplementation(async () => events.push('request'));

    await createNotifier().requestPermission();

    expect(events.indexOf('request')).toBe(isAndroid ? 1 : 0);
  });
});

describe('taps', () => {
  it('reports the checkpoint of a tapped notification', () => {
    const listener = jest.fn();
    createNotifier().subscribeToTaps(listener);

    emitTap(REQUEST);

    expect(listener.mock.calls).toEqual([['checkpoint-1']]);
  });

  it('reports the tap that launched the app once', () => {
    const listener = jest.fn();
    const notifier = createNotifier();
    emitTap(REQUEST);

    const unsubscribe = notifier.subscribeToTaps(listener);
    unsubscribe();
    notifier.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['checkpoint-1']]);
  });
});
