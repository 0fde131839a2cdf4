import { listGoals } from '@starwend/core';
import { PLAN_REQUEST } from '@starwend/core/test/plan-request';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { PLAN_ITEMS, startFakePlanServer } from '../support/fake-plan-server';
import { getRowTitles } from '../support/goal-form';
import { FAILURE_MESSAGE, openPlanner } from '../support/planner';
import { advanceTime, pressButton, setAppState } from '../support/render-app';

// Each poll advances the fake timers by `interval` and lets the real sockets make progress.
const HTTP_WAIT_OPTIONS = { interval: 5, timeout: 2000 };

let server;

beforeEach(async () => {
  server = await startFakePlanServer();
});

afterEach(() => server.stop());

function openCloudPlanner(options) {
  return openPlanner({ apiUrl: server.url, settings: { cloudAiConsent: true }, ...options });
}

async function sendRequest() {
  await pressButton('Cloud');
  await pressButton('Send');
}

async function sendHangingRequest() {
  server.setOptions({ mode: 'hang' });
  await openCloudPlanner();
  await sendRequest();
  await server.waitForRequest();
}

function waitForText(text) {
  return screen.findByText(text, {}, HTTP_WAIT_OPTIONS);
}

describe('the confirmation sheet', () => {
  it('lists what is sent and what is not', async () => {
    await openCloudPlanner();

    await pressButton('Cloud');

    for (const text of [
      'TitleLearn Clair de Lune',
      'DestinationPlay it from memory',
      'DatesJan 1 – Mar 31, 2025',
      'RhythmEvery month',
      'LanguageEnglish (US)',
      'Your notes and photos are never sent.',
    ]) {
      expect(screen.getByLabelText('Send this to cloud AI?')).toHaveTextContent(text, {
        exact: false,
      });
    }
  });

  it('makes no request when the user cancels', async () => {
    await openCloudPlanner();

    await pressButton('Cloud');
    await pressButton('Cancel');

    expect(await server.listRequests()).toEqual([]);
  });

  it('sends the listed fields and no others', async () => {
    await openCloudPlanner();

    await sendRequest();
    await waitForText('Accept all');

    expect(await server.listRequests()).toEqual([
      { path: '/v1/plan', contentType: 'application/json', body: PLAN_REQUEST },
    ]);
  });

  it('sends one request for a double tap', async () => {
    await openCloudPlanner();
    await pressButton('Cloud');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    act(() => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });
    await waitForText('Accept all');

    expect(await server.listRequests()).toHaveLength(1);
  });

  it('appears again before a second try', async () => {
    server.setOptions({ mode: 'refuse' });
    await openCloudPlanner();
    await sendRequest();
    await waitForText(FAILURE_MESSAGE);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
    expect(await server.listRequests()).toHaveLength(1);
  });
});

describe('a cloud request', () => {
  it("stores the server's checkpoints after Accept all and Save", async () => {
    const services = await openCloudPlanner();
    await sendRequest();
    await waitForText('Accept all');

    await pressButton('Accept all');
    await pressButton('Save goal');

    const [goal] = await listGoals(services);
    expect(goal.checkpoints).toMatchObject(PLAN_ITEMS.map((item) => ({ ...item, source: 'ai' })));
  });

  it.each([
    ['a refusal', { mode: 'refuse' }],
    ['a body that is not JSON', { planBody: '<html>' }],
    ['a body without items', { planBody: '{"checkpoints":[]}' }],
  ])('fails on %s and is not retried', async (_, serverOptions) => {
    server.setOptions(serverOptions);
    await openCloudPlanner();

    await sendRequest();
    await waitForText(FAILURE_MESSAGE);
    await advanceTime(60_000);

    expect(await server.listRequests()).toHaveLength(1);
  });

  it('is still waiting after 29 seconds', async () => {
    await sendHangingRequest();

    await advanceTime(29_000);

    expect(screen.getByRole('progressbar', { name: 'Planning' })).toBeOnTheScreen();
  });

  it('fails after 30 seconds', async () => {
    await sendHangingRequest();

    await advanceTime(30_000);

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 'Get a first draft'],
    ['Close', 'Edit goal'],
  ])('is aborted by %s, which leads to "%s"', async (button, expectedHeading) => {
    await sendHangingRequest();

    await pressButton(button);
    await server.waitForAbort();

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function chooseCloudOffline() {
    const services = await openCloudPlanner();
    services.networkStatus.isOnline.mockResolvedValue(false);
    await pressButton('Cloud');
  }

  it('fails at once and sends nothing', async () => {
    await chooseCloudOffline();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(await server.listRequests()).toEqual([]);
  });

  it('leaves the goal unchanged', async () => {
    await chooseCloudOffline();

    await pressButton('Close');

    expect(getRowTitles()).toEqual(['Checkpoint 1']);
  });

  it('offers the manual generator', async () => {
    await chooseCloudOffline();

    await pressButton('Generate checkpoints');

    expect(getRowTitles()).toEqual(['Checkpoint 1', 'Checkpoint 2', 'Learn Clair de Lune']);
  });

  it('explains a second failure', async () => {
    await chooseCloudOffline();

    await pressButton('Try again');

    expect(screen.getByText("You're still offline.")).toBeOnTheScreen();
  });

  it('does not send a confirmed request when the connection returns', async () => {
    const services = await openCloudPlanner();
    await pressButton('Cloud');
    services.networkStatus.isOnline.mockResolvedValue(false);
    onlineManager.setOnline(false);
    await pressButton('Send');

    services.networkStatus.isOnline.mockResolvedValue(true);
    onlineManager.setOnline(true);
    await setAppState('active');
    await advanceTime(60_000);

    expect(await server.listRequests()).toEqual([]);
  });
});
