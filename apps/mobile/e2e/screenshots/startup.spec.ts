import { expect, test } from '@playwright/test';

import { openPreview, saveScreenshot } from '../support/preview';

test('database error', async ({ page }) => {
  await openPreview(page, { databaseFault: 'open fails' });

  await expect(page.getByRole('heading', { name: "Couldn't open your sky" })).toBeVisible();
  await saveScreenshot(page, 'startup-error');
});

test('unknown link', async ({ page }) => {
  await openPreview(page, { url: '/unknown' });

  await expect(page.getByRole('heading', { name: 'Nothing out here' })).toBeVisible();
  await saveScreenshot(page, 'startup-not-found');
});
