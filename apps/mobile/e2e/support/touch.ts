import type { Locator, Page } from '@playwright/test';
import type { Point } from '@starwend/core';

export interface TouchOptions {
  /** The number of move events. Each waits for a frame. */
  stepCount?: number;
  /** How long the fingers rest before they move. */
  pressDurationMs?: number;
  /** Without momentum, the fingers rest before they lift. */
  hasMomentum?: boolean;
  /** Runs after the last move, while the fingers are still down. */
  onBeforeRelease?: () => Promise<void>;
}

interface TouchPath {
  start: Point;
  offset: Point;
}

/** Longer than the period over which a gesture measures its velocity. */
const REST_DURATION_MS = 350;
const PINCH_START_RADIUS = 50;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error('locator must match a visible element');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends trusted touch events, with one finger for each of `paths`. */
async function dispatchTouches(page: Page, paths: TouchPath[], options: TouchOptions) {
  const { stepCount = 12, pressDurationMs = 0, hasMomentum = false, onBeforeRelease } = options;
  const session = await page.context().newCDPSession(page);

  async function dispatchTouch(type: 'touchStart' | 'touchMove', progress: number) {
    const touchPoints = paths.map(({ start, offset }, id) => ({
      id,
      x: start.x + offset.x * progress,
      y: start.y + offset.y * progress,
    }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  await dispatchTouch('touchStart', 0);
  await page.waitForTimeout(pressDurationMs);
  for (let step = 1; step <= stepCount; step += 1)
    await dispatchTouch('touchMove', step / stepCount);
  if (!hasMomentum) await page.waitForTimeout(REST_DURATION_MS);
  await onBeforeRelease?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Drags one finger from `start` by `offset`, in page coordinates. */
export function dragTouch(
  page: Page,
  start: Point,
  offset: Point,
  options: TouchOptions = {},
): Promise<void> {
  return dispatchTouches(page, [{ start, offset }], options);
}

/** Moves two fingers about `center` until their distance is `scale` times what it was. */
export function pinchTouch(page: Page, center: Point, scale: number): Promise<void> {
  const paths = [-PINCH_START_RADIUS, PINCH_START_RADIUS].map((radius) => ({
    start: { x: center.x + radius, y: center.y },
    offset: { x: radius * (scale - 1), y: 0 },
  }));
  return dispatchTouches(page, paths, {});
}
