import { expect, test, type Page } from '@playwright/test';
import { DEFAULT_SETTINGS, SETTINGS_KEY, type Settings } from '@starwend/core';

import { PREVIEW_STATE_KEY, type PreviewState } from '../../dev/preview-state';

export interface PreviewOptions extends Partial<Omit<PreviewState, 'pendingData'>> {
  url?: string;
  data?: PreviewState['pendingData'];
  settings?: Partial<Settings>;
  /** Motion is reduced by default, because software rendering makes every frame expensive. */
  hasMotion?: boolean;
}

export const TODAY = '2027-01-09';

export const LAUNCH_TIMEOUT_MS = 90_000;
const INSTALL_ID = '00000000-0000-4000-8000-000000000000';

/** Gives the page the insets of a phone of its size: a notch and a home bar, or a status bar. */
async function emulateSafeArea(page: Page): Promise<void> {
  const hasNotch = (page.viewportSize()?.height ?? 0) > 800;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
  });
}

/** Opens the preview as a fresh install with `options` applied, at 09:41 UTC on `TODAY`. */
export async function openPreview(page: Page, options: PreviewOptions = {}): Promise<void> {
  const { url = '/', data = null, settings, hasMotion = false, ...state } = options;
  const storedValues = {
    [PREVIEW_STATE_KEY]: {
      version: 0,
      state: { now: `${TODAY}T09:41:00.000Z`, pendingData: data, ...state },
    },
    [SETTINGS_KEY]: { ...DEFAULT_SETTINGS, installId: INSTALL_ID, ...settings },
  };

  page.on('pageerror', (error) => expect.soft(error, 'Uncaught error in the page').toBeUndefined());
  await page.addInitScript((values) => {
    // The script also runs on a reload, which must keep what the app has stored since.
    if (localStorage.length > 0) return;
    for (const [key, value] of Object.entries(values))
      localStorage.setItem(key, JSON.stringify(value));
  }, storedValues);
  // With PREVIEW_URL, Metro would otherwise refresh the page whenever a file is saved.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.emulateMedia({ reducedMotion: hasMotion ? 'no-preference' : 'reduce' });
  await emulateSafeArea(page);
  await page.goto(url);
  await page.getByRole('button').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

export async function setPreviewState(page: Page, changes: Partial<PreviewState>): Promise<void> {
  await page.evaluate((state) => void window.starwendPreview.state.setState(state), changes);
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).tap();
}

/** Waits until two captures in a row are equal, and saves `screenshots/<viewport>/<name>.png`. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const MAX_CAPTURE_COUNT = 4;
  const path = `${test.info().config.rootDir}/screenshots/${test.info().project.name}/${name}.png`;

  let previousCapture = await page.screenshot({ path });
  for (let count = 1; count < MAX_CAPTURE_COUNT; count += 1) {
    const capture = await page.screenshot({ path });
    if (capture.equals(previousCapture)) return;
    previousCapture = capture;
  }
}
