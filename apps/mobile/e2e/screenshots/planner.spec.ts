import { expect, test } from '@playwright/test';
import { addDays } from '@starwend/core';
import { buildGoal } from '@starwend/core/test/goal-builders';

import { openPreview, saveScreenshot, tapButton, TODAY } from '../support/preview';

// Playwright intercepts the requests to this address.
const API_PATH = '/intercepted';

const CHECKPOINTS = [
  'Listen with the score and mark the sections',
  'Right hand of the opening, slowly',
  'Both hands through the first page',
  'Smooth the middle arpeggios',
  'Play it through with the score',
  'Record a run from memory',
  'Perform it for your family',
].map((title, index) => ({ title, dueDate: addDays(TODAY, (index + 1) * 14) }));

const LONG_GOAL = buildGoal({
  title: 'Write, revise and publish a historical novel about my great-grandmother in Porto',
  destination: 'A finished book that my whole family can hold in their hands. '.repeat(8).trim(),
  startDate: TODAY,
  targetDate: addDays(TODAY, 420),
  rhythmUnit: 'week',
  color: 'teal',
  checkpoints: [{}],
});

async function openPlanner(page, options) {
  await openPreview(page, { url: '/goals/new', apiUrl: API_PATH, ...options });
  await page.getByLabel('Title', { exact: true }).fill('Learn Clair de Lune');
  await page.getByLabel('Destination').fill('Play it from memory for my family');
  await tapButton(page, 'Plan with AI');
}

async function saveState(page, heading, name) {
  await expect(page.getByRole('heading', { name: heading })).toBeInViewport();
  await saveScreenshot(page, `planner-${name}`);
}

test('cloud plan', async ({ page }) => {
  const planRoute = new Promise((resolve) => page.route(`${API_PATH}/v1/plan`, resolve));
  await openPlanner(page, { isLocalPlannerAvailable: true });
  await saveState(page, 'Get a first draft', 'choices');

  await tapButton(page, 'Cloud');
  await saveState(page, 'Plan with cloud AI?', 'consent');

  await tapButton(page, 'Turn on cloud AI');
  await saveState(page, 'Send this to cloud AI?', 'confirmation');

  await tapButton(page, 'Send');
  await saveState(page, 'Charting your path', 'waiting');

  await (await planRoute).fulfill({ json: { checkpoints: CHECKPOINTS } });
  await saveState(page, 'Learn Clair de Lune', 'proposal');

  await tapButton(page, 'Edit');
  await saveScreenshot(page, 'planner-editing');

  await page.getByRole('textbox', { name: 'Checkpoint 2 title' }).clear();
  await saveScreenshot(page, 'planner-editing-error');

  await tapButton(page, 'Close');
  await saveState(page, 'Discard your edits?', 'discard-edits');
});

test('offline', async ({ page }) => {
  await openPlanner(page, { isLocalPlannerAvailable: true, isOnline: false });

  await tapButton(page, 'Cloud');
  await saveState(page, "Couldn't reach the planner.", 'failure');
});

test('no planner', async ({ page }) => {
  await openPlanner(page, { apiUrl: null });

  await saveState(page, 'Get a first draft', 'unavailable');
});

test('longest text and 60 checkpoints', async ({ page }) => {
  await openPreview(page, {
    url: `/goals/${LONG_GOAL.id}/edit`,
    data: { goals: [LONG_GOAL] },
    settings: { cloudAiConsent: true },
    apiUrl: API_PATH,
    isLocalPlannerAvailable: true,
  });
  await tapButton(page, 'Plan with AI');

  await tapButton(page, 'Cloud');
  await saveState(page, 'Send this to cloud AI?', 'confirmation-long');

  await tapButton(page, 'Cancel');
  await tapButton(page, 'On-device');
  await saveState(page, LONG_GOAL.title, 'proposal-60');
});

test('one checkpoint', async ({ page }) => {
  await page.route(`${API_PATH}/v1/plan`, (route) =>
    route.fulfill({ json: { checkpoints: CHECKPOINTS.slice(-1) } }),
  );
  await openPlanner(page, { settings: { cloudAiConsent: true } });
  await tapButton(page, 'Cloud');

  await tapButton(page, 'Send');
  await saveState(page, 'Learn Clair de Lune', 'proposal-1');

  await tapButton(page, 'Edit');
  await tapButton(page, 'Remove checkpoint 1');
  await saveScreenshot(page, 'planner-editing-empty');
});
