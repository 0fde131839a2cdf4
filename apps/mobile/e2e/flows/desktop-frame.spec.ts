import { expect, test, type Page } from '@playwright/test';

import { LAUNCH_TIMEOUT_MS, openPreview } from '../support/preview';

test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false, isMobile: false });

function getAppFrame(page: Page) {
  return page.getByTitle('Starwend').contentFrame();
}

test('loads sample data from the control panel', async ({ page }) => {
  await openPreview(page);

  await page.getByRole('button', { name: /^Typical/ }).click();

  await expect(getAppFrame(page).getByRole('tab', { name: 'Active 5' })).toBeVisible({
    timeout: LAUNCH_TIMEOUT_MS,
  });
});

test("follows the control panel's clock without a restart", async ({ page }) => {
  await openPreview(page);

  await page.getByLabel('Clock (UTC)').fill('2027-03-01T08:00');

  await expect(getAppFrame(page).getByText('Monday, March 1')).toBeVisible();
});
