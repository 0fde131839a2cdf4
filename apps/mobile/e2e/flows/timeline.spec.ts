import { expect, test, type Page } from '@playwright/test';
import { POINTS_PER_DAY } from '@starwend/core';
import { buildGoal } from '@starwend/core/test/goal-builders';

import { openPreview, tapButton } from '../support/preview';
import { dragTouch, getCenter, pinchTouch } from '../support/touch';

const COMMITS_PER_PRESS = 2;
const HANDLE_INSET = 22;
const DAYS_TO_NEXT_CHECKPOINT = 10;

function openWithGoals(page: Page, titles: string, options = {}) {
  const goals = [...titles].map((title, sortOrder) =>
    buildGoal({
      // The ID seeds the y of each marker.
      id: `00000000-0000-4000-8000-${String(sortOrder).padStart(12, '0')}`,
      title,
      sortOrder,
      startDate: '2026-01-01',
      targetDate: '2028-06-01',
      checkpoints: [{ title: 'First step', dueDate: '2027-01-19' }, {}],
    }),
  );
  return openPreview(page, { data: { goals }, ...options });
}

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getTimelineCenter = (page: Page) => getCenter(page.getByLabel('Goal timeline'));
const getTodayX = async (page: Page) =>
  (await getCenter(page.getByLabel('Dates').getByText('Today'))).x;
const getCardOrder = (page: Page) =>
  getButton(page, /^[ABC],/).evaluateAll((cards) =>
    cards.map((card) => card.ariaLabel[0]).join(''),
  );

/** The database runs operations in order, so the journal loads only after earlier writes end. */
async function waitForPendingWrites(page: Page) {
  await tapButton(page, 'Journal');
  await expect(page.getByRole('heading', { name: 'Journal', exact: true })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
}

test('the first drag of a handle reorders the goals, also after a reload', async ({ page }) => {
  await openWithGoals(page, 'ABCDEF');
  const first = await getButton(page, /^A,/).boundingBox();
  const third = await getButton(page, /^C,/).boundingBox();
  const handle = { x: third.x + third.width - HANDLE_INSET, y: third.y + 8 };

  await dragTouch(page, handle, { x: 0, y: first.y - third.y });

  await expect.poll(() => getCardOrder(page)).toBe('CAB');
  await waitForPendingWrites(page);
  await page.goto('/');
  await expect.poll(() => getCardOrder(page), { timeout: 60_000 }).toBe('CAB');
});

test('a long press on a card starts a drag', async ({ page }) => {
  await openWithGoals(page, 'ABCDEF');
  const first = await getCenter(getButton(page, /^A,/));
  const second = await getCenter(getButton(page, /^B,/));

  await dragTouch(page, first, { x: 0, y: second.y - first.y }, { pressDurationMs: 1000 });

  await expect.poll(() => getCardOrder(page)).toBe('BAC');
});

test('a swipe on a card scrolls the list', async ({ page }) => {
  await openWithGoals(page, 'ABCDEF');

  await dragTouch(
    page,
    await getCenter(getButton(page, /^C,/)),
    { x: 0, y: -240 },
    { stepCount: 4 },
  );

  await expect(getButton(page, /^F,/)).toBeInViewport();
});

test('the Today button returns from a pan', async ({ page }) => {
  await openWithGoals(page, 'ABCDEF');
  const { y } = await getTimelineCenter(page);
  const initialX = await getTodayX(page);
  await dragTouch(page, { x: 350, y }, { x: -300, y: 0 });

  await tapButton(page, 'Today');

  await expect.poll(() => getTodayX(page)).toBeCloseTo(initialX, 0);
  await expect(getButton(page, 'Today')).toBeHidden();
});

test('a pan causes no React commit except for the pressed style of a band', async ({ page }) => {
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => (window.commitCount += 1),
    };
  });
  await openWithGoals(page, 'ABC');
  const { y } = await getTimelineCenter(page);
  // The first pan outlasts the commits of the launch.
  await dragTouch(page, { x: 50, y }, { x: 100, y: 0 });
  const initialCount = await page.evaluate(() => window.commitCount);

  await dragTouch(page, { x: 380, y }, { x: -370, y: 0 });

  await expect(getButton(page, 'Today')).toBeVisible();
  expect(initialCount).toBeGreaterThan(0);
  expect(await page.evaluate(() => window.commitCount)).toBeLessThanOrEqual(
    initialCount + COMMITS_PER_PRESS,
  );
});

test('a pan stops at the end of the axis', async ({ page }) => {
  const goal = buildGoal({ startDate: '2027-01-09', targetDate: '2027-04-09', checkpoints: [{}] });
  await openPreview(page, { data: { goals: [goal] } });
  const center = await getTimelineCenter(page);

  await dragTouch(page, { x: 20, y: center.y }, { x: 350, y: 0 });

  await expect.poll(() => getTodayX(page)).toBeCloseTo(center.x, 0);
});

test('a pinch changes the zoom step', async ({ page }) => {
  await openWithGoals(page, 'ABCDEF');

  await pinchTouch(page, await getTimelineCenter(page), 2.5);

  await expect(page.getByLabel('Dates')).toHaveAttribute('aria-valuetext', 'Showing weeks');
});

test('a tap near a marker opens its checkpoint', async ({ page }) => {
  await openWithGoals(page, 'ABC');
  const band = await getCenter(getButton(page, /^Timeline of B/));
  const markerX = (await getTodayX(page)) + DAYS_TO_NEXT_CHECKPOINT * POINTS_PER_DAY.months;

  await page.touchscreen.tap(markerX + 8, band.y);

  await expect(page.getByRole('dialog', { name: 'First step' })).toBeVisible();
});

test('the arrow of a band scrolls to a goal that is decades away', async ({ page }) => {
  const goals = [1990, 2027].map((year) =>
    buildGoal({ startDate: `${year}-01-01`, targetDate: `${year}-03-31`, checkpoints: [{}] }),
  );
  await openPreview(page, { data: { goals } });

  await tapButton(page, /^Scroll to .* 1990$/);

  await expect(page.getByText('Jan 1990')).toBeInViewport();
});

test('a newly focused band scrolls into view, also after a reload', async ({ page }) => {
  await openWithGoals(page, 'ABCDEFGHIJKL', { hasMotion: true });
  await getButton(page, /^K,/).click();
  await tapButton(page, /^First step,/);
  await tapButton(page, 'Illuminate');
  await expect(getButton(page, 'Undo')).toBeVisible();

  await tapButton(page, 'Back');

  const focusedBand = getButton(page, /^Timeline of K, in focus/);
  await expect(focusedBand).toBeInViewport({ ratio: 0.99 });
  await page.reload();
  await expect(focusedBand).toBeInViewport({ ratio: 0.99, timeout: 60_000 });
});
