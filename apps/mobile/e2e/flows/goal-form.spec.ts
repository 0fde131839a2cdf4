import { expect, test } from '@playwright/test';

import { openPreview, tapButton } from '../support/preview';

test('a template plan is saved in three taps and survives a reload', async ({ page }) => {
  await openPreview(page);

  await tapButton(page, 'Start from a template');
  await tapButton(page, /^Run your first 5K,/);
  await tapButton(page, 'Save goal');
  await expect(page.getByRole('heading', { name: 'Run your first 5K' })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page).toHaveURL('/');
  await page.reload();

  await expect(page.getByRole('button', { name: /^Run your first 5K,/ })).toBeVisible();
});

test('Save scrolls up to an invalid title', async ({ page }) => {
  await openPreview(page, { url: '/goals/new?templateId=new-language' });
  await page.getByLabel('Title', { exact: true }).clear();
  await page.getByRole('radio', { name: 'Teal' }).tap();

  await tapButton(page, 'Save goal');

  await expect(page.getByText('Give it a title.')).toBeInViewport();
});

test('Save scrolls down to an invalid checkpoint', async ({ page }) => {
  await openPreview(page, { url: '/goals/new?templateId=new-language' });
  await page.getByLabel('Checkpoint 10 title').clear();
  await page.getByLabel('Title', { exact: true }).tap();

  await tapButton(page, 'Save goal');

  await expect(page.getByText('Give it a title.')).toBeInViewport();
});
