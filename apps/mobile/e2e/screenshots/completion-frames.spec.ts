import { expect, test, type Page } from '@playwright/test';

import { openPreview, saveScreenshot } from '../support/preview';
import { buildRaceGoal } from '../support/race-goal';

/** A new time reaches the canvas in three frames: the clock, the derived values, the drawing. */
const RENDER_MS = 48;

async function openPausedPreview(page: Page, doneCount: number, buttonName: string) {
  const goal = buildRaceGoal(doneCount);
  const checkpointId = goal.checkpoints[doneCount]?.id ?? '';
  await page.clock.install();
  await openPreview(page, {
    url: `/goals/${goal.id}?checkpointId=${checkpointId}`,
    data: { goals: [goal] },
    settings: { reminderOfferDismissed: true },
    hasMotion: true,
  });

  const button = page.getByRole('button', { name: buttonName });
  await expect(button).toBeInViewport();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  return button;
}

async function saveFrames(page: Page, name: string, frameCount: number, intervalMs: number) {
  for (let frame = 1; frame <= frameCount; frame += 1) {
    await page.clock.fastForward(intervalMs - RENDER_MS);
    await page.clock.runFor(RENDER_MS);
    await saveScreenshot(page, `frames/${name}-${String(frame * intervalMs).padStart(4, '0')}`);
  }
}

test.skip(({ viewport }) => viewport?.width !== 390, 'One screen size shows the motion');

test('completion frames', async ({ page }) => {
  const button = await openPausedPreview(page, 3, 'Illuminate');

  await button.dispatchEvent('click');

  await saveFrames(page, 'completion', 18, 100);
});

test('summary frames', async ({ page }) => {
  const button = await openPausedPreview(page, 8, 'View constellation');

  await button.dispatchEvent('click');

  await saveFrames(page, 'summary', 10, 300);
});
