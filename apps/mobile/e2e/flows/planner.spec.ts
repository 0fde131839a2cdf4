import { expect } from '@playwright/test';

import { test } from '../support/plan-server';
import { openPreview, tapButton } from '../support/preview';

test('a plan from the real server becomes a saved goal', async ({ page, planServer }) => {
  await openPreview(page, { apiUrl: planServer.apiUrl });
  await tapButton(page, 'New goal');
  await page.getByLabel('Title', { exact: true }).fill('Write a short story');

  await tapButton(page, 'Plan with AI');
  await tapButton(page, 'Cloud');
  await tapButton(page, 'Turn on cloud AI');
  await tapButton(page, 'Send');
  await tapButton(page, 'Accept all');
  await tapButton(page, 'Save goal');
  await expect(page.getByRole('button', { name: 'Edit goal' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: /^Decide what done looks like,/ })).toBeVisible();
  // One counter is the client's, and the other is the daily budget's.
  expect(await planServer.queryDatabase('SELECT points FROM rate_limit_counters')).toEqual([
    { points: 1 },
    { points: 1 },
  ]);
});

test('diagnostics record the install ID in PostgreSQL', async ({ page, planServer }) => {
  const installId = '3b241101-e2bb-4255-8caf-4136c566a962';

  await openPreview(page, {
    apiUrl: planServer.apiUrl,
    settings: { diagnosticsOn: true, installId },
  });

  await expect
    .poll(() => planServer.queryDatabase('SELECT install_id FROM install_activity'))
    .toEqual([{ install_id: installId }]);
});
