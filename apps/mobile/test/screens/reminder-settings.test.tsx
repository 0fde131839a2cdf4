import { buildGoal } from '@starwend/core/test/goal-builders';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getScheduledTimes, renderWithPermission, returnToApp } from '../support/reminders';
import { pressButton, pressControl } from '../support/render-app';

const OFF_MESSAGE = 'Notifications off in system settings';

function openSettings(permissionStatus, { goal, ...options } = {}) {
  const goals = [buildGoal({ checkpoints: [{ dueDate: '2025-02-01' }], ...goal })];
  return renderWithPermission(permissionStatus, { url: '/settings', goals, ...options });
}

function getWheel(name) {
  return screen.getByRole('adjustable', { name });
}

function adjustWheel(name, actionName) {
  fireEvent(getWheel(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('the daily reminder', () => {
  it('arrives a minute after it is set for the next minute', async () => {
    const { clock, notifier } = await openSettings('granted', { now: '2025-01-01T20:00:00.000Z' });
    await pressControl('switch', 'Daily reminder');
    await pressButton(/^Time, 8:00\sPM/);
    adjustWheel('Minute', 'increment');
    await pressButton('Set time');

    clock.setNow('2025-01-01T20:01:00.000Z');
    notifier.fireDueNotifications(clock);

    expect(notifier.delivered).toMatchObject([{ title: 'A moment for your sky' }]);
  });

  it('is cancelled when it is turned off', async () => {
    const services = await openSettings('granted', { settings: { dailyReminderOn: true } });

    await pressControl('switch', 'Daily reminder');

    expect(services.notifier.calls).toEqual(['scheduleDailyNotification', 'cancelNotification']);
  });

  it('says that it is paused while no goal is active', async () => {
    await openSettings('granted', { goals: [], settings: { dailyReminderOn: true } });

    expect(screen.getByText('Paused until a goal is active')).toBeOnTheScreen();
  });
});

describe('the reminder time', () => {
  it('shows 00:05 as 12:05 AM on a 12-hour device', async () => {
    await openSettings('granted', { settings: { dailyTime: '00:05' } });

    expect(screen.getByText('12:05 AM')).toBeOnTheScreen();
  });

  it('stores 12:05 AM as 00:05', async () => {
    const services = await openSettings('granted', {
      settings: { dailyReminderOn: true, dailyTime: '12:05' },
    });
    await pressButton(/^Time,/);

    adjustWheel('AM or PM', 'decrement');
    await pressButton('Set time');

    expect(getScheduledTimes(services)).toEqual(['00:05']);
  });

  it('has a 24-hour wheel on a 24-hour device', async () => {
    await openSettings('granted', { locale: { uses24HourClock: true } });

    await pressButton('Time, 20:00');

    expect(getWheel('Hour')).toHaveAccessibilityValue({ text: '20' });
    expect(screen.queryByRole('adjustable', { name: 'AM or PM' })).not.toBeOnTheScreen();
  });

  it('takes the option nearest to the scroll position', async () => {
    await openSettings('granted');
    await pressButton(/^Time,/);
    const option = within(getWheel('Minute')).getByText('00', { includeHiddenElements: true });

    fireEvent.scroll(option, { nativeEvent: { contentOffset: { y: 37 * 44 - 10 } } });

    expect(getWheel('Minute')).toHaveAccessibilityValue({ text: '37' });
  });

  it('is unchanged when the picker is dismissed', async () => {
    const services = await openSettings('granted', { settings: { dailyReminderOn: true } });
    await pressButton(/^Time,/);
    adjustWheel('Hour', 'increment');

    await pressButton('Dismiss');

    expect(getScheduledTimes(services)).toEqual(['20:00']);
  });
});

describe('checkpoint reminders', () => {
  it("are scheduled when a goal's switch is turned on", async () => {
    const services = await openSettings('undetermined');
    await pressButton('Checkpoint reminders, Off');

    await pressControl('switch', 'Run a half marathon');

    expect(getScheduledTimes(services)).toEqual(['2025-01-31T09:00', '2025-02-01T09:00']);
  });

  it('move to a new time', async () => {
    const services = await openSettings('granted', { goal: { remindersEnabled: true } });
    await pressButton('Checkpoint reminders, 1 goal');
    await pressButton(/^Time, 9:00/);

    adjustWheel('Hour', 'decrement');
    await pressButton('Set time');

    expect(getScheduledTimes(services)).toEqual(['2025-01-31T08:00', '2025-02-01T08:00']);
  });

  it('have no switch for an archived goal', async () => {
    await openSettings('granted', { url: '/settings/reminders', goal: { status: 'archived' } });

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Plant a goal' })).toBeOnTheScreen();
  });
});

describe('the notification permission', () => {
  it('is not requested at launch, even with a reminder on', async () => {
    const services = await openSettings('undetermined', { settings: { dailyReminderOn: true } });

    expect(services.notifier.calls).toEqual([]);
  });

  it('can be requested for a reminder that is already on', async () => {
    const services = await openSettings('undetermined', { settings: { dailyReminderOn: true } });

    await pressButton('Allow notifications');

    expect(getScheduledTimes(services)).toEqual(['20:00']);
  });

  it('shows on both reminder rows after the user refuses it', async () => {
    const services = await openSettings('undetermined');
    services.notifier.promptResult = 'denied';

    await pressControl('switch', 'Daily reminder');

    expect(screen.getAllByText(OFF_MESSAGE)).toHaveLength(2);
  });

  it.each(['Daily reminder', 'Checkpoint reminders'])(
    'leads from the row "%s" to the system settings while denied',
    async (name) => {
      const services = await openSettings('denied');

      await pressButton(name);

      expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
    },
  );

  it('restores the rows and the reminders when it is granted in the system settings', async () => {
    const services = await openSettings('denied', { settings: { dailyReminderOn: true } });

    services.notifier.permissionStatus = 'granted';
    await returnToApp();

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
    expect(getScheduledTimes(services)).toEqual(['20:00']);
  });
});

describe('the exact-alarm row', () => {
  const presetPlatform = Platform.OS;

  afterEach(() => {
    Platform.OS = presetPlatform;
  });

  it('shows on Android only', async () => {
    await openSettings('granted', { goal: { remindersEnabled: true } });

    expect(screen.queryAllByRole('button', { name: 'On-time delivery' })).toHaveLength(
      presetPlatform === 'android' ? 1 : 0,
    );
  });

  it('is absent while every reminder is off', async () => {
    await openSettings('granted');

    expect(screen.queryByRole('button', { name: 'On-time delivery' })).not.toBeOnTheScreen();
  });

  it('opens the system page and schedules the reminders again on the next return', async () => {
    const services = await openSettings('granted');
    Platform.OS = 'android';
    await pressControl('switch', 'Daily reminder');
    services.notifier.calls = [];

    await pressButton('On-time delivery');
    await returnToApp();
    await returnToApp();

    expect(services.systemSettings.openExactAlarmSettings).toHaveBeenCalledTimes(1);
    expect(services.notifier.calls).toEqual(['cancelNotification', 'scheduleDailyNotification']);
  });
});
