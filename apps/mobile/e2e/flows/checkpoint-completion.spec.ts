import { expect, test } from '@playwright/test';

import { openPreview, tapButton } from '../support/preview';

test('a new goal keeps a completion, and not an undone one, across a reload', async ({ page }) => {
  const getRow = (name: string) => page.getByRole('button', { name, exact: true });
  await openPreview(page, { now: '2025-01-01T12:00:00.000Z' });

  await test.step('create a monthly goal with generated checkpoints', async () => {
    await tapButton(page, 'New goal');
    await page.getByLabel('Title', { exact: true }).fill('Run a half marathon');
    await tapButton(page, /^Target date,/);
    await tapButton(page, 'Previous month');
    await tapButton(page, 'Monday, March 31, 2025');
    await page.getByRole('radio', { name: 'Monthly' }).tap();
    await tapButton(page, 'Generate checkpoints');
    await tapButton(page, 'Save goal');

    await expect(page.getByRole('button', { name: /, due / })).toHaveText([
      /Feb 1/,
      /Mar 1/,
      /Mar 31/,
    ]);
  });

  await test.step('complete the first checkpoint and undo it', async () => {
    await tapButton(page, /^Checkpoint 1,/);
    await tapButton(page, 'Illuminate');
    await tapButton(page, 'Undo');

    await expect(getRow('Checkpoint 1, due Saturday, February 1, not lit')).toBeVisible();
  });

  await test.step('complete the second checkpoint with motion and sound', async () => {
    await tapButton(page, /^Checkpoint 2,/);
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await page.reload();
    await tapButton(page, 'Illuminate');

    await expect(page.getByText('“Checkpoint 2” is lit')).toBeVisible();
    const calls = await page.evaluate(() => window.starwendPreview.state.getState().recentCalls);
    expect(calls.slice(0, 5).reverse()).toEqual([
      'Tone: degree 5, volume 0.3',
      'Tone: degree 6, volume 0.3',
      'Tone: degree 0, volume 0.3',
      'Haptic: success',
      'Tone: degree 1, volume 1',
    ]);
  });

  await test.step('reload', async () => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.reload();

    await expect(getRow('Checkpoint 1, due Saturday, February 1, not lit')).toBeVisible();
    await expect(getRow('Checkpoint 2, due Saturday, March 1, lit Jan 1')).toBeVisible();
  });
});
