import { expect, test, type Page } from '@playwright/test';
import type { Goal } from '@starwend/core';
import { buildGoal } from '@starwend/core/test/goal-builders';

import { createSampleData } from '../../dev/sample-data/sample-data';
import { openPreview, saveScreenshot, TODAY } from '../support/preview';
import { dragTouch, getCenter } from '../support/touch';

const LONG_TITLE =
  'Walk the whole coastal path from the lighthouse to the old harbor with my sister';

function createGoals(goalCount: number, checkpointsPerGoal = 12, today = TODAY) {
  return createSampleData({ goalCount, checkpointsPerGoal, entryCount: 0 }, today).goals;
}

function toCompletedGoal(goal: Goal): Goal {
  const checkpoints = goal.checkpoints.map((checkpoint) => ({
    ...checkpoint,
    status: 'done' as const,
    completedAt: `${checkpoint.dueDate}T12:00:00.000Z`,
  }));
  return { ...goal, status: 'completed', checkpoints };
}

async function openTimeline(page: Page, goals: Goal[]) {
  await openPreview(page, { data: { goals } });
  await expect(page.getByRole('button', { name: /in focus/ })).toBeInViewport();
}

async function saveTabScreenshot(page: Page, tabName: string, screenshotName: string) {
  await page.getByRole('tab', { name: tabName }).tap();
  await saveScreenshot(page, screenshotName);
}

test('no goals', async ({ page }) => {
  await openPreview(page);

  await expect(page.getByRole('heading', { name: 'Plant your first goal' })).toBeVisible();
  await saveScreenshot(page, 'timeline-empty');
});

test('loading', async ({ page }) => {
  await openPreview(page, { databaseFault: 'reads stall' });

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshot(page, 'timeline-loading');
});

test('read error', async ({ page }) => {
  await openPreview(page, { databaseFault: 'reads fail' });

  await expect(page.getByRole('heading', { name: "Couldn't load your goals" })).toBeVisible();
  await saveScreenshot(page, 'timeline-error');
});

test('1 goal and the empty segments', async ({ page }) => {
  await openTimeline(page, createGoals(1));

  await saveScreenshot(page, 'timeline-1-goal');
  await saveTabScreenshot(page, 'Completed', 'timeline-completed-empty');
  await saveTabScreenshot(page, 'Archived', 'timeline-archived-empty');
});

test('3 goals at each zoom step, panned and during a drag', async ({ page }) => {
  await openTimeline(page, createGoals(3));

  for (const zoomStep of ['months', 'years', 'weeks']) {
    await expect(page.getByLabel('Dates')).toHaveAttribute('aria-valuetext', `Showing ${zoomStep}`);
    await saveScreenshot(page, `timeline-3-goals-${zoomStep}`);
    await page.getByLabel('Dates').tap();
  }
  await dragTouch(page, await getCenter(page.getByLabel('Goal timeline')), { x: -150, y: 0 });
  await dragTouch(page, await getCenter(page.getByLabel('Goal timeline')), { x: -150, y: 0 });
  await saveScreenshot(page, 'timeline-panned');

  const card = await getCenter(page.getByRole('button', { name: /^Write my first novella,/ }));
  await dragTouch(
    page,
    card,
    { x: 0, y: -85 },
    {
      pressDurationMs: 800,
      onBeforeRelease: () => saveScreenshot(page, 'timeline-dragged-card'),
    },
  );
});

test('100 goals', async ({ page }) => {
  await openTimeline(page, createGoals(100, 60));

  await saveScreenshot(page, 'timeline-100-goals');
  await dragTouch(page, await getCenter(page.getByLabel('Goal timeline')), { x: 0, y: -180 });
  await saveScreenshot(page, 'timeline-100-goals-scrolled');
  await page.getByLabel('Dates').tap();
  await saveScreenshot(page, 'timeline-100-goals-years');
});

test('long titles and distant goals', async ({ page }) => {
  const checkpoints = [{ title: LONG_TITLE }];
  await openTimeline(page, [
    buildGoal({ title: LONG_TITLE, startDate: TODAY, targetDate: '2027-02-20', checkpoints }),
    buildGoal({ title: 'Learn to sail', color: 'teal', sortOrder: 1 }),
    buildGoal({
      title: 'See the comet',
      color: 'pink',
      sortOrder: 2,
      startDate: '2061-06-01',
      targetDate: '2061-07-28',
      checkpoints,
    }),
  ]);

  await saveScreenshot(page, 'timeline-distant-goals');
});

test('no active goals', async ({ page }) => {
  const goals = createGoals(7, 8, '2025-12-01').map((goal, index): Goal =>
    index < 5 ? toCompletedGoal(goal) : { ...goal, status: 'archived' },
  );
  await openPreview(page, { data: { goals } });

  await expect(page.getByRole('heading', { name: 'Every star is lit' })).toBeVisible();
  await saveScreenshot(page, 'timeline-all-completed');
  await saveTabScreenshot(page, 'Completed', 'timeline-completed');
  await saveTabScreenshot(page, 'Archived', 'timeline-archived');
});
