import { expect, test, type Page } from '@playwright/test';
import { buildGoal } from '@starwend/core/test/goal-builders';

import { openPreview, saveScreenshot, setPreviewState, tapButton } from '../support/preview';

const GOAL = buildGoal({
  id: '5b0c1f1e-7a53-4c1e-9d55-0d7f6f1b2a01',
  destination: 'Cross the finish line in Lisbon, smiling',
  startDate: '2026-11-07',
  targetDate: '2027-04-04',
  color: 'teal',
  checkpoints: [
    { title: 'Run 5 km', dueDate: '2026-12-05', status: 'done' },
    { title: 'Run 8 km', dueDate: '2027-01-02', status: 'done' },
    { title: 'Run 12 km', dueDate: '2027-02-06' },
    { title: 'Race day', dueDate: '2027-04-04' },
  ],
});
const LONG_TITLE =
  'Walk the whole coastal path from the harbor to the lighthouse and back, in stages';

function scrollToText(page: Page, text: string, block: ScrollLogicalPosition = 'start') {
  return page
    .getByText(text, { exact: true })
    .evaluate((element, position) => element.scrollIntoView({ block: position }), block);
}

test('new goal', async ({ page }) => {
  await openPreview(page, { url: '/goals/new' });
  await expect(page.getByLabel('Title', { exact: true })).toBeVisible();
  await saveScreenshot(page, 'goal-form-blank');

  await tapButton(page, 'Save goal');
  await saveScreenshot(page, 'goal-form-title-error');

  await page.getByLabel('Title', { exact: true }).fill('Learn Clair de Lune');
  await page.getByLabel('Destination').fill('Play it from memory for my family');
  await page.getByRole('radio', { name: 'Monthly' }).tap();
  await page.getByRole('radio', { name: 'Pink' }).tap();
  await tapButton(page, 'Generate checkpoints');
  await page.getByLabel('Checkpoint 1 title').fill('Right hand, slowly');
  await page.getByLabel('Checkpoint 2 title').fill('Both hands together');
  await scrollToText(page, 'Title');
  await saveScreenshot(page, 'goal-form-filled');

  await scrollToText(page, 'Color');
  await saveScreenshot(page, 'goal-form-options');

  await tapButton(page, 'Generate checkpoints');
  await saveScreenshot(page, 'goal-form-replace');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Close');
  await saveScreenshot(page, 'goal-form-discard');
  await tapButton(page, 'Keep editing');

  await setPreviewState(page, { databaseFault: 'writes fail' });
  await tapButton(page, 'Save goal');
  await saveScreenshot(page, 'goal-form-save-error');
});

test('goal form at its limits', async ({ page }) => {
  await openPreview(page, { url: '/goals/new' });
  await page.getByLabel('Title', { exact: true }).fill(LONG_TITLE);
  await saveScreenshot(page, 'goal-form-long-title');

  await tapButton(page, /^Target date/);
  await saveScreenshot(page, 'goal-form-date-picker');
  await tapButton(page, /choose month and year$/);
  await tapButton(page, 'Next year');
  await saveScreenshot(page, 'goal-form-month-picker');
  await tapButton(page, 'March 2028');
  await tapButton(page, /March 5, 2028$/);
  await page.getByRole('radio', { name: 'Weekly', exact: true }).tap();
  await scrollToText(page, 'Rhythm');
  await saveScreenshot(page, 'goal-form-rhythm-limit');

  await tapButton(page, /^Target date/);
  await tapButton(page, /March 4, 2028$/);
  await tapButton(page, 'Generate checkpoints');
  await scrollToText(page, 'Rhythm');
  await saveScreenshot(page, 'goal-form-60-checkpoints');

  await scrollToText(page, 'Color', 'end');
  await saveScreenshot(page, 'goal-form-full');
});

test('edit goal', async ({ page }) => {
  const entries = [
    {
      checkpointId: GOAL.checkpoints[2].id,
      text: 'Try the river route',
      createdAt: GOAL.createdAt,
    },
  ];
  await openPreview(page, { url: `/goals/${GOAL.id}/edit`, data: { goals: [GOAL], entries } });
  await scrollToText(page, 'Generate checkpoints');
  await saveScreenshot(page, 'goal-form-edit');

  await tapButton(page, 'Remove checkpoint 3');
  await saveScreenshot(page, 'goal-form-remove-with-entries');
  await tapButton(page, 'Cancel');

  await tapButton(page, /^Start date/);
  await tapButton(page, 'Next month');
  await tapButton(page, /December 20, 2026$/);
  await scrollToText(page, 'Start date');
  await saveScreenshot(page, 'goal-form-excluded-checkpoint');
});

test('edit link to an archived goal', async ({ page }) => {
  await openPreview(page, {
    url: `/goals/${GOAL.id}/edit`,
    data: { goals: [{ ...GOAL, status: 'archived' }] },
  });

  await expect(page.getByRole('heading', { name: 'This goal is archived' })).toBeVisible();
  await saveScreenshot(page, 'goal-form-archived');
});

for (const { name, databaseFault, role, label } of [
  { name: 'loading', databaseFault: 'reads stall', role: 'progressbar', label: 'Loading' },
  { name: 'error', databaseFault: 'reads fail', role: 'heading', label: "Couldn't load this goal" },
  { name: 'not-found', databaseFault: 'none', role: 'heading', label: "This goal isn't here" },
] as const) {
  test(`edit form in the ${name} state`, async ({ page }) => {
    await openPreview(page, { url: '/goals/unknown/edit', databaseFault });

    await expect(page.getByRole(role, { name: label })).toBeVisible();
    await saveScreenshot(page, `goal-form-${name}`);
  });
}

test('link to a draft screen without an open form', async ({ page }) => {
  await openPreview(page, { url: '/draft/paste' });

  await expect(page.getByRole('heading', { name: 'No goal is open' })).toBeVisible();
  await saveScreenshot(page, 'goal-form-no-draft');
});

test('templates', async ({ page }) => {
  await openPreview(page, { url: '/templates' });
  await saveScreenshot(page, 'templates');

  await scrollToText(page, 'Career');
  await saveScreenshot(page, 'templates-scrolled');

  await tapButton(page, /^Run your first 5K/);
  await saveScreenshot(page, 'goal-form-template');
  await scrollToText(page, 'Rhythm');
  await saveScreenshot(page, 'goal-form-template-checkpoints');
});

test('paste a list', async ({ page }) => {
  await openPreview(page, { url: '/goals/new' });
  await tapButton(page, 'Paste a list');
  await saveScreenshot(page, 'paste-list-empty');

  await page
    .getByLabel('Your list')
    .fill(
      '- [ ] Buy running shoes\n- [ ] 5 km run (2027-02-06)\n- [ ] 2.5 km swim\n- [ ] Race day',
    );
  await tapButton(page, 'Preview list');
  await saveScreenshot(page, 'paste-list-review');

  await tapButton(page, 'Edit text');
  await page
    .getByLabel('Your list')
    .fill(`Buy shoes\nLong run 2027-02-30\n2027-03-01\n2027-03-06 Taper 2027-03-13\n${LONG_TITLE}`);
  await tapButton(page, 'Preview list');
  await saveScreenshot(page, 'paste-list-errors');
});
