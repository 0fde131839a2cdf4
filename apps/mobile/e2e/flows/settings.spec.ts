import { expect, test, type Page } from '@playwright/test';

import { openPreview, tapButton } from '../support/preview';
import { dragTouch, getCenter } from '../support/touch';

function getScheduledNotifications(page: Page) {
  return page.evaluate(() => window.starwendPreview.services.notifier.scheduled);
}

test('a drag and a tap on the wheels set the daily reminder time', async ({ page }) => {
  await openPreview(page, { url: '/settings', data: 'typical' });
  await page.getByRole('switch', { name: 'Daily reminder' }).tap();
  await tapButton(page, /^Time,/);
  const minuteWheel = page.getByRole('slider', { name: 'Minute' });
  const periodWheel = page.getByRole('slider', { name: 'AM or PM' });

  await minuteWheel.getByText('01').tap();
  await expect(minuteWheel).toHaveAttribute('aria-valuetext', '01');
  await dragTouch(page, await getCenter(periodWheel), { x: 0, y: 90 });
  await expect(periodWheel).toHaveAttribute('aria-valuetext', 'AM');
  await tapButton(page, 'Set time');

  await expect.poll(() => getScheduledNotifications(page)).toMatchObject([{ dailyTime: '08:01' }]);
});

test('deleted data stays deleted after a reload', async ({ page }) => {
  await openPreview(page, { url: '/settings', data: 'typical' });
  await tapButton(page, 'Erase all data');
  await tapButton(page, 'Erase');
  await expect(page.getByText('All data erased')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Plant your first goal' })).toBeVisible();
});

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1100, height: 900 }, isMobile: false });

  test('the control panel fires a reminder whose tap opens its checkpoint', async ({ page }) => {
    await openPreview(page, { url: '/settings/reminders', data: 'typical' });
    const app = page.getByTitle('Starwend').contentFrame();
    await app.getByRole('switch', { name: 'Run a half marathon' }).click();

    await page.getByRole('button', { name: 'Fire' }).first().click();
    await page.getByRole('button', { name: 'Tap' }).click();

    await expect(app.getByRole('button', { name: 'Illuminate' })).toBeVisible();
  });
});
