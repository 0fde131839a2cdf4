import { expect, test, type Locator, type Page } from '@playwright/test';
import { buildJournal, CHECKPOINT_ID, GOAL_ID } from '@starwend/core/test/journal-fixture';

import { pickPhotos } from '../support/photos';
import { openPreview, tapButton } from '../support/preview';
import { dragTouch, getCenter, pinchTouch } from '../support/touch';

const SHEET_URL = `/goals/${GOAL_ID}?checkpointId=${CHECKPOINT_ID}`;
const SCREEN_CENTER = { x: 195, y: 422 };
const SWIPE_START = { x: 340, y: 422 };
const SWIPE_LEFT = { x: -280, y: 0 };

async function openPhotoViewer(page: Page): Promise<Locator> {
  await openPreview(page, { url: '/journal', data: buildJournal([{ photoCount: 3 }]) });
  await tapButton(page, 'Open photo 1 of 3');
  const photo = page.getByRole('img', { name: 'Photo 1 of 3' });
  await expect(photo).toBeVisible();
  return photo;
}

test('a draft with a photo survives a reload and can be saved', async ({ page }) => {
  await openPreview(page, { url: SHEET_URL, data: buildJournal() });
  await tapButton(page, 'Add a note or photos');
  await page.getByRole('textbox', { name: 'Note' }).pressSequentially('Frost on the path');
  await pickPhotos(page, [await page.screenshot()]);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();

  await page.goto(SHEET_URL);
  await tapButton(page, 'Continue your draft');
  await tapButton(page, 'Save entry');

  const sheet = page.getByRole('dialog', { name: 'Run 5 km' });
  await expect(sheet.getByRole('button', { name: 'Open photo 1 of 1' })).toBeInViewport();
  await expect(sheet.getByRole('button', { name: 'Continue your draft' })).toBeHidden();
  await expect(sheet.getByText('Frost on the path')).toBeVisible();
});

test('a swipe shows the next photo', async ({ page }) => {
  await openPhotoViewer(page);

  await dragTouch(page, SWIPE_START, SWIPE_LEFT);

  await expect(page.getByRole('img', { name: 'Photo 2 of 3' })).toBeInViewport({ ratio: 0.99 });
});

test('a pinch enlarges the photo', async ({ page }) => {
  const photo = await openPhotoViewer(page);

  await pinchTouch(page, SCREEN_CENTER, 3);

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(700);
});

test('a drag moves a zoomed photo as far as its edge', async ({ page }) => {
  const photo = await openPhotoViewer(page);
  await tapButton(page, 'Zoom in');

  await dragTouch(page, SWIPE_START, SWIPE_LEFT);
  await dragTouch(page, SWIPE_START, SWIPE_LEFT);

  await expect.poll(() => photo.boundingBox()).toMatchObject({ x: 390 - 975, width: 975 });
});

test('collapsing an entry moves the next one up to it', async ({ page }) => {
  const data = buildJournal([{ photoCount: 3 }, { text: 'Second' }]);
  await openPreview(page, { url: SHEET_URL, data, hasMotion: true });

  await tapButton(page, /^Entry of .* 10:00/);

  await expect(async () => {
    const firstNote = await getCenter(page.getByText('Note 1'));
    const secondNote = await getCenter(page.getByText('Second'));
    expect(secondNote.y - firstNote.y).toBeLessThan(100);
  }).toPass();
});

test("a checkpoint's sheet scrolls to the last of 30 entries", async ({ page }) => {
  const data = buildJournal(Array.from({ length: 30 }, () => ({})));
  await openPreview(page, { url: SHEET_URL, data });
  await expect(page.getByText('Note 1', { exact: true })).toBeInViewport();

  await expect(async () => {
    await dragTouch(page, { x: 195, y: 780 }, { x: 0, y: -560 }, { stepCount: 6 });
    await expect(page.getByText('Note 30')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
