import type { Page } from '@playwright/test';

import { tapButton } from './preview';

/** Taps Add photo and picks a file named `a.jpg` for each of `contents`, whatever its format. */
export async function pickPhotos(page: Page, contents: Buffer[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Add photo');
  const files = contents.map((buffer) => ({ name: 'a.jpg', mimeType: 'image/jpeg', buffer }));
  await (await fileChooser).setFiles(files);
}
