import { expect, test, type Page } from '@playwright/test';

import { openPreview, saveScreenshot } from '../support/preview';
import { buildRaceGoal } from '../support/race-goal';

/** A new time reaches the canvas in three frames: the clock, the derived values, the drawing. */
const RENDER_MS = 48;

/** Stops the page's clock and completes the checkpoint that follows `doneCount` done ones. */
async function startCompletion(page: Page, doneCount: number) {
  const goal = buildRaceGoal(doneCount);
  const checkpointId = goal.checkpoints[doneCount].id;
  await page.clock.install();
  await openPreview(page, {
    url: `/goals/${goal.id}?checkpointId=${checkpointId}`,
    data: { goals: [goal] },
    settings: { reminderOfferDismissed: true },
    hasMotion: true,
  });

  const button = page.getByRole('button', { name: 'Illuminate' });
  await expect(button).toBeInViewport();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await button.dispatchEvent('click');
}

async function saveFrames(page: Page, name: string, frameCount: number, intervalMs: number) {
  for (let frame = 1; frame <= frameCount; frame += 1) {
    await page.clock.fastForward(intervalMs - RENDER_MS);
    await page.clock.runFor(RENDER_MS);
    await saveScreenshot(page, `frames/${name}-${String(frame).padStart(2, '0')}`);
  }
}

test.slow();

test('completion frames', async ({ page }) => {
  await startCompletion(page, 3);

  await saveFrames(page, 'completion', 13, 150);
});

test('summary frames', async ({ page }) => {
  await startCompletion(page, 7);

  await saveFrames(page, 'summary', 10, 500);
});
