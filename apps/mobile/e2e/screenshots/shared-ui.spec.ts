import { expect, test } from '@playwright/test';

import { openPreview, saveScreenshot, setPreviewState, tapButton } from '../support/preview';
import { buildRaceGoal } from '../support/race-goal';

test('error toast above a sheet', async ({ page }) => {
  const goal = buildRaceGoal(1);
  await openPreview(page, { url: `/goals/${goal.id}`, data: { goals: [goal] } });
  await tapButton(page, 'Pick up from today');
  await setPreviewState(page, { databaseFault: 'writes fail' });

  await tapButton(page, 'Update plan');

  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'toast-above-sheet');
});
