import { expect, test } from '@playwright/test';

import { createSampleData } from '../../dev/sample-data/sample-data';
import { openPreview, saveScreenshot, setPreviewState, tapButton, TODAY } from '../support/preview';

const LONG_TITLE =
  'Walk the whole coastal path from the lighthouse to the harbour with my two dogs.';

const goals = createSampleData('typical', TODAY).goals.map((goal, index) => ({
  ...goal,
  title: index === 3 ? LONG_TITLE : goal.title,
  remindersEnabled: index < 2,
}));

test('settings with reminders on', async ({ page }) => {
  await openPreview(page, {
    url: '/settings',
    data: { goals },
    settings: { dailyReminderOn: true, lastBackupAt: '2027-01-02T10:00:00.000Z' },
    notificationPermission: 'granted',
  });
  await expect(page.getByText('2 goals')).toBeVisible();
  await saveScreenshot(page, 'settings');

  await tapButton(page, /^Time,/);
  await expect(page.getByRole('button', { name: 'Set time' })).toBeInViewport();
  await saveScreenshot(page, 'settings-time');
  await tapButton(page, 'Set time');

  await tapButton(page, /^Checkpoint reminders/);
  await expect(page.getByRole('heading', { name: 'Active goals' })).toBeVisible();
  await saveScreenshot(page, 'settings-reminders');
  await tapButton(page, 'Back');

  await tapButton(page, 'Your privacy');
  await expect(page.getByRole('heading', { name: 'Stays on this phone' })).toBeVisible();
  await saveScreenshot(page, 'settings-privacy');
  await tapButton(page, 'Back');

  await page.getByText(/^Starwend \d/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-end');

  await tapButton(page, 'Erase all data');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshot(page, 'settings-delete-confirmation');

  await setPreviewState(page, { databaseFault: 'writes fail' });
  await tapButton(page, 'Erase');
  await expect(page.getByText(/Couldn't erase/).last()).toBeVisible();
  await saveScreenshot(page, 'settings-delete-error');
});

test('settings without the notification permission', async ({ page }) => {
  await openPreview(page, { url: '/settings', data: { goals } });
  await expect(page.getByRole('button', { name: 'Allow notifications' })).toBeVisible();
  await saveScreenshot(page, 'settings-permission-undetermined');

  await setPreviewState(page, { notificationPermission: 'denied' });
  await tapButton(page, 'Allow notifications');
  await expect(page.getByRole('button', { name: 'Daily reminder' })).toBeVisible();
  await saveScreenshot(page, 'settings-permission-denied');
});

test('checkpoint reminders after a failed read', async ({ page }) => {
  await openPreview(page, { url: '/settings/reminders', databaseFault: 'reads fail' });
  await expect(page.getByRole('heading', { name: "Couldn't load this list" })).toBeVisible();
  await saveScreenshot(page, 'settings-reminders-error');

  await setPreviewState(page, { databaseFault: 'reads stall' });
  await tapButton(page, 'Try again');
  await saveScreenshot(page, 'settings-reminders-loading');

  await setPreviewState(page, { databaseFault: 'none' });
  await expect(page.getByRole('button', { name: 'Plant a goal' })).toBeVisible();
  await saveScreenshot(page, 'settings-reminders-empty');
});

test('reminder offer', async ({ page }) => {
  const size = { goalCount: 1, checkpointsPerGoal: 2, entryCount: 0 };
  await openPreview(page, { data: createSampleData(size, TODAY) });
  await tapButton(page, /^Run a half marathon,/);
  await page.getByRole('button', { name: 'Remind me' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'reminder-offer');

  await setPreviewState(page, { notificationPermission: 'denied' });
  await tapButton(page, 'Remind me');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await saveScreenshot(page, 'reminder-offer-denied');
});
