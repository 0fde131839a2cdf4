import { expect, test } from '@playwright/test';
import { buildJournal, CHECKPOINT_ID, GOAL_ID } from '@starwend/core/test/journal-fixture';

import { pickPhotos } from '../support/photos';
import { openPreview, saveScreenshot, setPreviewState, tapButton } from '../support/preview';

const SHEET_URL = `/goals/${GOAL_ID}?checkpointId=${CHECKPOINT_ID}`;
const EDITOR_URL = `/journal/editor?checkpointId=${CHECKPOINT_ID}`;
const RANGE = { startDate: '2026-11-07', targetDate: '2027-04-04' };
const LONG_TITLE =
  'Run the whole coastal path from the lighthouse to the harbour without any breaks';

const journal = buildJournal(
  [
    {
      text: 'Frost on the river path. The last two kilometres were hard, but I never stopped to walk.',
      createdAt: '2026-12-30T08:42:00.000Z',
      photoCount: 3,
    },
    {
      text: 'New shoes arrived. Route is planned: out along the canal, back through the park.',
      createdAt: '2026-12-28T19:15:00.000Z',
      collapsed: true,
    },
  ],
  {
    ...RANGE,
    checkpoints: [
      {
        id: CHECKPOINT_ID,
        title: 'First 10 km',
        dueDate: '2026-12-30',
        completedAt: '2026-12-30T08:30:00.000Z',
      },
      { title: 'Race day' },
    ],
  },
);

test('entries of a checkpoint', async ({ page }) => {
  await openPreview(page, { url: SHEET_URL, data: journal });
  await expect(page.getByRole('heading', { name: 'Journal · 2' })).toBeVisible();
  await saveScreenshot(page, 'journal-sheet');

  await tapButton(page, 'Open photo 2 of 3');
  await expect(page.getByRole('heading', { name: 'Photo 2 of 3' })).toBeVisible();
  await saveScreenshot(page, 'journal-photo');
  await tapButton(page, 'Zoom in');
  await saveScreenshot(page, 'journal-photo-zoomed');
  await tapButton(page, 'Close');

  await tapButton(page, /^Options for entry/);
  await saveScreenshot(page, 'journal-entry-menu');
  await tapButton(page, 'Edit entry');
  await expect(page.getByText('An entry holds up to three photos.')).toBeVisible();
  await saveScreenshot(page, 'journal-editor-photo-limit');

  await tapButton(page, 'Delete entry');
  await saveScreenshot(page, 'journal-delete');
  await tapButton(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'Journal · 1' })).toBeVisible();
  await saveScreenshot(page, 'journal-sheet-after-delete');
});

test('editor states', async ({ page }) => {
  const checkpoints = [{ id: CHECKPOINT_ID, title: LONG_TITLE }];
  await openPreview(page, {
    url: SHEET_URL,
    data: buildJournal([], { ...RANGE, title: LONG_TITLE, color: 'teal', checkpoints }),
    photoPermission: 'denied',
  });
  await expect(page.getByRole('heading', { name: 'Journal' })).toBeVisible();
  await saveScreenshot(page, 'journal-sheet-empty');

  await tapButton(page, 'Add a note or photos');
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeVisible();
  await saveScreenshot(page, 'journal-editor-empty');

  await tapButton(page, 'Add photo');
  await expect(page.getByRole('heading', { name: 'Photo access is off' })).toBeVisible();
  await saveScreenshot(page, 'journal-editor-denied');
  await tapButton(page, 'Not now');

  await setPreviewState(page, { photoPermission: 'granted' });
  await pickPhotos(page, [Buffer.from('not an image')]);
  await expect(page.getByText("A photo couldn't be read")).toBeVisible();
  await saveScreenshot(page, 'journal-editor-unreadable');

  await page.getByRole('textbox', { name: 'Note' }).fill('One more kilometre. '.repeat(251));
  await page.getByText('5,019 / 5,000').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'journal-editor-too-long');

  await tapButton(page, 'Close');
  await expect(page.getByRole('heading', { name: 'Discard this entry?' })).toBeVisible();
  await saveScreenshot(page, 'journal-editor-discard');
});

test('journal screen', async ({ page }) => {
  await openPreview(page, { data: 'typical' });
  await expect(page.getByRole('button', { name: /^Run a half marathon,/ })).toBeAttached();
  await setPreviewState(page, { databaseFault: 'reads fail' });
  await tapButton(page, 'Journal');
  await expect(page.getByRole('heading', { name: "Couldn't load your journal" })).toBeVisible();
  await saveScreenshot(page, 'journal-error');

  await setPreviewState(page, { databaseFault: 'reads stall' });
  await tapButton(page, 'Try again');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshot(page, 'journal-loading');

  await setPreviewState(page, { databaseFault: 'none' });
  await expect(page.getByRole('list', { name: 'Journal entries' })).toBeVisible();
  await saveScreenshot(page, 'journal-list');

  await page.getByRole('searchbox').fill('cafe');
  await expect(page.getByText('café', { exact: true }).first()).toBeVisible();
  await saveScreenshot(page, 'journal-search');

  await page.getByRole('searchbox').fill('volcano');
  await expect(page.getByRole('heading', { name: 'No entries match' })).toBeVisible();
  await saveScreenshot(page, 'journal-search-empty');
});

test('draft and missing photo', async ({ page }) => {
  await openPreview(page, { url: EDITOR_URL, data: journal });
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('Legs still heavy, but the sunrise was worth it.');
  await page.evaluate(async () => {
    const { fileStore } = window.starwendPreview.services;
    const [path = ''] = await fileStore.listFiles('photos');
    await fileStore.deleteFile(path);
  });
  await saveScreenshot(page, 'journal-editor');

  await page.goto('/journal');
  await expect(page.getByRole('button', { name: 'Continue your draft' })).toBeVisible();
  await expect(page.getByText('Photo missing')).toBeVisible();
  await saveScreenshot(page, 'journal-draft-and-missing-photo');
});

test('archived goal', async ({ page }) => {
  const goals = journal.goals.map((goal) => ({ ...goal, status: 'archived' as const }));
  await openPreview(page, { url: SHEET_URL, data: { ...journal, goals } });
  await expect(page.getByRole('heading', { name: 'Journal · 2' })).toBeVisible();
  await saveScreenshot(page, 'journal-sheet-archived');

  await page.getByRole('button', { name: 'Dismiss' }).tap({ position: { x: 100, y: 10 } });
  await tapButton(page, /^Race day,/);
  await expect(page.getByText('No entries here')).toBeVisible();
  await saveScreenshot(page, 'journal-sheet-archived-empty');
});

test('empty journal', async ({ page }) => {
  await openPreview(page, { url: '/journal' });

  await expect(page.getByRole('heading', { name: 'Your story starts here' })).toBeVisible();
  await saveScreenshot(page, 'journal-empty');
});
