import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { tapButton } from './preview';

/** Makes a backup on the backup screen and returns the zip. */
export async function downloadBackup(page: Page): Promise<Uint8Array> {
  const download = page.waitForEvent('download');
  await tapButton(page, 'Back up now');
  return readFile(await (await download).path());
}

export async function chooseBackup(page: Page, archive: Uint8Array): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a backup');
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(archive) };
  await (await fileChooser).setFiles(file);
}
