import { buildGoal } from '@starwend/core/test/goal-builders';

import { advanceTime, pressButton, renderApp, setAppState } from '../support/render-app';

/** Lets finite animations end, and counts the frames that are requested after that. */
async function countFrameRequests() {
  await advanceTime(2000);
  const requestFrame = jest.spyOn(globalThis, 'requestAnimationFrame');
  await advanceTime(500);
  const requestCount = requestFrame.mock.calls.length;
  requestFrame.mockRestore();
  return requestCount;
}

describe('frame callbacks', () => {
  it('run while the screen is visible', async () => {
    await renderApp({ goals: [buildGoal()] });

    expect(await countFrameRequests()).toBeGreaterThan(0);
  });

  it('stop while the screen is covered', async () => {
    await renderApp({ goals: [buildGoal()] });

    await pressButton('Settings');

    expect(await countFrameRequests()).toBe(0);
  });

  it('stop while the app is in the background', async () => {
    await renderApp({ goals: [buildGoal()] });

    await setAppState('background');

    expect(await countFrameRequests()).toBe(0);
  });

  it('do not run when motion is reduced', async () => {
    await renderApp({ goals: [buildGoal()], settings: { reduceMotion: true } });

    expect(await countFrameRequests()).toBe(0);
  });
});
