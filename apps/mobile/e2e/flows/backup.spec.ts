import { expect, test, type Page } from '@playwright/test';
import { readManifest } from '@starwend/core/test/backup-archives';

import { chooseBackup, downloadBackup } from '../support/backup';
import { openPreview, tapButton } from '../support/preview';

async function openBackupScreen(page: Page) {
  await tapButton(page, 'Settings');
  await tapButton(page, /^Back up and restore/);
}

test('a backup brings back every goal, entry and photo after all data is erased', async ({
  page,
}) => {
  await openPreview(page, { data: 'typical' });
  await openBackupScreen(page);
  const archive = await downloadBackup(page);

  await tapButton(page, 'Back');
  await tapButton(page, 'Erase all data');
  await tapButton(page, 'Erase');
  await expect(page.getByRole('heading', { name: 'Plant your first goal' })).toBeVisible();

  await openBackupScreen(page);
  await chooseBackup(page, archive);
  await tapButton(page, 'Restore');
  await expect(page.getByRole('button', { name: /^Run a half marathon,/ })).toBeVisible();

  await openBackupScreen(page);
  expect(readManifest(await downloadBackup(page))).toEqual(readManifest(archive));
});
