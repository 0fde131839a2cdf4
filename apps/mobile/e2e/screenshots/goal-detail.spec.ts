import { expect, test, type Page } from '@playwright/test';
import { addDays, type Goal } from '@starwend/core';
import { buildGoal } from '@starwend/core/test/goal-builders';

import { openPreview, saveScreenshot, tapButton, TODAY } from '../support/preview';
import { buildRaceGoal } from '../support/race-goal';

const LONG_TITLE =
  'Walk the whole coastal path from the northern lighthouse to the southern harbour';

function openGoal(page: Page, goal: Goal, options = {}) {
  return openPreview(page, {
    url: `/goals/${goal.id}`,
    data: { goals: [goal] },
    settings: { reminderOfferDismissed: true },
    ...options,
  });
}

function dismissSheet(page: Page) {
  return page.getByRole('button', { name: 'Dismiss' }).tap({ position: { x: 100, y: 10 } });
}

function buildLongGoal(doneCount: number) {
  return buildGoal({
    id: '00000000-0000-4000-8000-000000000060',
    title: LONG_TITLE,
    color: 'teal',
    startDate: addDays(TODAY, -415),
    targetDate: addDays(TODAY, 5),
    checkpoints: Array.from({ length: 60 }, (_, index) => ({
      title: index % 4 === 3 ? LONG_TITLE : `Stage ${index + 1}`,
      dueDate: addDays(TODAY, index * 7 - 408),
      completedAt: index < doneCount ? `${addDays(TODAY, index * 7 - 408)}T09:00:00.000Z` : null,
    })),
  });
}

test('active goal', async ({ page }) => {
  const goal = buildRaceGoal(3);
  const entries = [1, 2, 2].map((checkpointIndex, index) => ({
    checkpointId: goal.checkpoints[checkpointIndex].id,
    text: 'Frost on the river path. The last two kilometres were hard, but I never stopped.',
    createdAt: `2026-12-${28 + index}T08:42:00.000Z`,
    collapsed: index < 2,
    photoCount: index === 2 ? 3 : 0,
  }));
  await openGoal(page, goal, { data: { goals: [goal], entries } });
  await expect(page.getByRole('button', { name: /2 entries$/ })).toBeVisible();
  await saveScreenshot(page, 'goal-detail');

  await tapButton(page, /^First 10 km,/);
  await saveScreenshot(page, 'checkpoint-done');
  await dismissSheet(page);

  await tapButton(page, 'Goal options');
  await saveScreenshot(page, 'goal-menu');
  await tapButton(page, 'Delete goal');
  await saveScreenshot(page, 'goal-delete');
  await tapButton(page, 'Cancel');

  await tapButton(page, /^Long run of 14 km,/);
  await saveScreenshot(page, 'checkpoint-pending');
  await tapButton(page, 'Edit checkpoint');
  await saveScreenshot(page, 'checkpoint-menu');
  await tapButton(page, 'Rename');
  await page.getByLabel('Title').fill(`${LONG_TITLE} and back`);
  await saveScreenshot(page, 'checkpoint-rename-error');
});

test('overdue goal, then archived', async ({ page }) => {
  const goal = buildGoal({
    id: '00000000-0000-4000-8000-000000000004',
    title: 'Build a portfolio',
    color: 'violet',
    startDate: '2026-11-14',
    targetDate: '2027-02-06',
    checkpoints: [
      { title: 'Gather old work', dueDate: '2026-12-05', completedAt: '2026-12-04T09:00:00.000Z' },
      { title: 'Pick five projects', dueDate: '2026-12-19' },
      { title: 'Write case studies', dueDate: '2027-01-02' },
      { title: 'Publish the site', dueDate: '2027-02-06' },
    ],
  });
  await openGoal(page, goal);
  await expect(page.getByText('2 overdue', { exact: true }).last()).toBeVisible();
  await saveScreenshot(page, 'goal-overdue');

  await tapButton(page, 'Pick up from today');
  await saveScreenshot(page, 'reschedule');
  await dismissSheet(page);

  await tapButton(page, 'Goal options');
  await tapButton(page, 'Archive goal');
  await expect(page.getByRole('button', { name: 'Restore goal' })).toBeVisible();
  await saveScreenshot(page, 'goal-archived');
});

test('first goal with one checkpoint that cannot be rescheduled', async ({ page }) => {
  const goal = buildGoal({
    id: '00000000-0000-4000-8000-000000000001',
    title: 'See the northern lights',
    color: 'pink',
    startDate: addDays(TODAY, -1001),
    targetDate: addDays(TODAY, -1),
    checkpoints: [{ title: 'A clear night in Tromsø' }],
  });
  await openGoal(page, goal, { settings: {} });
  await expect(page.getByRole('button', { name: 'Remind me' })).toBeVisible();
  await saveScreenshot(page, 'goal-one-checkpoint');

  await tapButton(page, 'Pick up from today');
  await saveScreenshot(page, 'reschedule-unavailable');
  await dismissSheet(page);

  await tapButton(page, /^A clear night/);
  await tapButton(page, 'Illuminate');
  await expect(page.getByText('Constellation complete')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeInViewport();
  await saveScreenshot(page, 'goal-summary-one-checkpoint');
});

test('goal with 60 checkpoints and long titles', async ({ page }) => {
  await openGoal(page, buildLongGoal(59));
  await expect(page.getByRole('button', { name: /not lit$/ })).toBeInViewport();
  await saveScreenshot(page, 'goal-60-checkpoints');

  await tapButton(page, /not lit$/);
  await saveScreenshot(page, 'checkpoint-long-title');
  await tapButton(page, 'Illuminate');
  await expect(page.getByText('Constellation complete')).toBeVisible();
  await saveScreenshot(page, 'goal-summary-60-checkpoints');
});

test('completed goal', async ({ page }) => {
  await openGoal(page, buildRaceGoal(8), { now: '2027-04-04T15:00:00.000Z' });
  await expect(page.getByRole('button', { name: 'View constellation' })).toBeVisible();
  await saveScreenshot(page, 'goal-completed');

  await tapButton(page, 'View constellation');
  await expect(page.getByText('Constellation complete')).toBeVisible();
  await saveScreenshot(page, 'goal-summary');
});

for (const { name, databaseFault, role, label } of [
  { name: 'loading', databaseFault: 'reads stall', role: 'progressbar', label: 'Loading' },
  { name: 'error', databaseFault: 'reads fail', role: 'heading', label: "Couldn't load this goal" },
  { name: 'not-found', databaseFault: 'none', role: 'heading', label: "This goal isn't here" },
] as const) {
  test(`goal in the ${name} state`, async ({ page }) => {
    await openPreview(page, { url: '/goals/unknown', databaseFault });

    await expect(page.getByRole(role, { name: label })).toBeVisible();
    await saveScreenshot(page, `goal-${name}`);
  });
}
