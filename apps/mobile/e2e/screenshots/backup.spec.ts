import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';
import { editArchive, editManifest } from '@starwend/core/test/backup-archives';

import { chooseBackup, downloadBackup } from '../support/backup';
import { openPreview, saveScreenshot, setPreviewState, tapButton } from '../support/preview';

const url = '/settings/backup';
const archive = readFileSync(
  path.join(__dirname, '../../../../packages/core/test/fixtures/backup-v1.zip'),
);

async function saveScreenshotWithHeading(page: Page, heading: string, name: string) {
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  await saveScreenshot(page, name);
}

/** Makes `method` of the file store hang on call number `callNumber`. */
async function stallFileStore(page: Page, method: 'readFile' | 'writeFile', callNumber: number) {
  await page.evaluate(
    ([name, stalledCallNumber]) => {
      const { fileStore } = window.starwendPreview.services;
      const original = fileStore[name];
      let callCount = 0;
      fileStore[name] = (...parameters) => {
        callCount += 1;
        return callCount === stalledCallNumber
          ? new Promise(() => undefined)
          : original(...parameters);
      };
    },
    [method, callNumber],
  );
}

test('backing up', async ({ page }) => {
  await openPreview(page, { url, data: 'typical' });
  await saveScreenshotWithHeading(page, 'No backup yet', 'backup-none');

  await downloadBackup(page);
  await saveScreenshotWithHeading(page, 'Backed up today', 'backup-saved');
  await expect(page.getByText('Backup saved')).toBeHidden();

  await setPreviewState(page, { databaseFault: 'reads fail' });
  await tapButton(page, 'Back up now');
  await saveScreenshotWithHeading(page, "Couldn't save the backup", 'backup-failed');

  await setPreviewState(page, { databaseFault: 'none' });
  await stallFileStore(page, 'readFile', 14);
  await tapButton(page, 'Try again');
  await expect(page.getByText('Photo 14 of')).toBeVisible();
  await saveScreenshot(page, 'backup-progress');
});

test('files that cannot be restored', async ({ page }) => {
  await openPreview(page, { url });
  await saveScreenshotWithHeading(page, 'Nothing to back up yet', 'backup-empty');

  const refusals = [
    ['This file is incomplete', 'restore-truncated', archive.subarray(0, 5000)],
    [
      "This isn't a Starwend backup",
      'restore-other-zip',
      editArchive(archive, (files) => delete files['backup.json']),
    ],
    [
      'Update Starwend first',
      'restore-newer-version',
      editManifest(archive, (manifest) => (manifest.formatVersion = 2)),
    ],
    [
      'This backup has invalid data',
      'restore-invalid',
      editManifest(archive, ({ goals }) => (goals[0].title = '')),
    ],
    [
      'This backup is too large',
      'restore-too-large',
      editManifest(
        archive,
        ({ entries }) => (entries.flatMap(({ photos }) => photos)[0].file.byteCount = 1e9),
      ),
    ],
  ];
  for (const [heading, name, bytes] of refusals) {
    await chooseBackup(page, bytes);
    await saveScreenshotWithHeading(page, heading, name);
    await tapButton(page, 'Close');
  }

  await setPreviewState(page, { isDiskFull: true });
  await chooseBackup(page, archive);
  await saveScreenshotWithHeading(page, 'Not enough free space', 'restore-disk-full');
});

test('restoring', async ({ page }) => {
  await openPreview(page, {
    url,
    data: 'typical',
    settings: { lastBackupAt: '2026-10-02T18:20:00.000Z' },
  });
  await saveScreenshotWithHeading(page, 'Backed up 99 days ago', 'backup-outdated');

  await chooseBackup(
    page,
    editArchive(archive, (files, names) => names.slice(0, 2).forEach((name) => delete files[name])),
  );
  await saveScreenshotWithHeading(page, 'Restore this backup?', 'restore-damaged-photos');

  await setPreviewState(page, { pendingData: 'empty' });
  await page.reload();
  await chooseBackup(page, archive);
  await saveScreenshotWithHeading(page, 'Restore this backup?', 'restore-new-phone');

  await stallFileStore(page, 'writeFile', 3);
  await tapButton(page, 'Restore');
  await expect(page.getByText('Photo 3 of 3')).toBeVisible();
  await saveScreenshot(page, 'restore-progress');
});
