import { buildGoal } from '@starwend/core/test/goal-builders';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { performGesture, performInstantTap } from '../support/gestures';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  renderApp,
  setAppState,
} from '../support/render-app';

const MINUTE_MS = 60_000;

function buildGoalInYear(year) {
  return buildGoal({
    title: `Goal of ${year}`,
    startDate: `${year}-01-01`,
    targetDate: `${year}-03-31`,
    sortOrder: year,
    checkpoints: [{}],
  });
}

const getAxis = () => screen.getByRole('adjustable', { name: 'Dates' });
const getFocusedBand = () => screen.getByRole('button', { name: /in focus/ });
const getCard = () => screen.getByRole('button', { name: /^Run a half marathon,/ });
const pinchTimeline = (scale) => performGesture(['timeline-pinch'], [{ scale, focalX: 100 }]);

async function performAxisAction(actionName) {
  fireEvent(getAxis(), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

describe('navigation', () => {
  it.each([
    ['New goal', '/goals/new'],
    ['Start from a template', '/templates'],
    ['Journal', '/journal'],
    ['Settings', '/settings'],
  ])('leads from "%s" to %s', async (buttonName, pathname) => {
    await renderApp();

    await pressButton(buttonName);

    expect(screen).toHavePathname(pathname);
  });

  it('opens the goal of a pressed band', async () => {
    await renderApp({ goals: [buildGoal()] });

    await pressButton(/^Timeline of Run a half marathon/);

    expect(screen.getByRole('heading', { name: 'Run a half marathon' })).toBeOnTheScreen();
  });
});

describe('a tap during momentum', () => {
  beforeEach(async () => {
    await renderApp({ goals: [2025, 2100].map(buildGoalInYear) });
    await performGesture(['timeline-pan'], [{ translationX: 0, velocityX: -600 }], {
      settleDurationMs: 0,
    });
    await performInstantTap(['timeline-pan']);
  });

  it('opens no goal', async () => {
    await pressButton(/^Timeline of Goal of 2025/);

    expect(screen).toHavePathname('/');
  });

  it('lets the next tap open a goal', async () => {
    await performInstantTap(['timeline-pan']);
    await pressButton(/^Timeline of Goal of 2025/);

    expect(screen.getByRole('heading', { name: 'Goal of 2025' })).toBeOnTheScreen();
  });
});

describe('focus', () => {
  it('names the next checkpoint of the focused goal', async () => {
    await renderApp({ goals: [buildGoal()], now: '2025-01-25T12:00:00.000Z' });

    expect(getFocusedBand()).toHaveTextContent(/Run 5 km.*in 7 days/);
  });

  it('moves to the goal in which a checkpoint is completed', async () => {
    await renderApp({
      goals: [buildGoal({ title: 'A' }), buildGoal({ title: 'B', sortOrder: 1 })],
    });
    expect(getFocusedBand()).toHaveAccessibleName(/^Timeline of A/);

    await pressButton(/^B,/);
    await pressButton(/^Run 5 km,/);
    await pressButton('Illuminate');
    await advanceTime(2000);
    await pressButton('Back');

    expect(getFocusedBand()).toHaveAccessibleName(/^Timeline of B/);
  });
});

describe('the time axis', () => {
  it.each([
    [2, 'weeks'],
    [0.5, 'years'],
    [1.1, 'months'],
  ])('after a pinch to scale %d shows %s', async (scale, zoomStep) => {
    await renderApp({ goals: [buildGoal()] });

    await pinchTimeline(scale);

    expect(getAxis()).toHaveAccessibilityValue({ text: `Showing ${zoomStep}` });
  });

  it('zooms by an accessibility action', async () => {
    await renderApp({ goals: [buildGoal()] });

    await performAxisAction('weeks');

    expect(within(getAxis()).getByText('Jan 5')).toBeOnTheScreen();
  });

  it.each([
    ['increment', 'February 2025'],
    ['decrement', 'December 2024'],
  ])('steps by a month on %s', async (actionName, expectedMonth) => {
    await renderApp({ goals: [2020, 2025, 2030].map(buildGoalInYear) });

    await performAxisAction(actionName);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMonth);
  });

  it('renders only nearby labels when goals are a century apart', async () => {
    await renderApp({ goals: [1990, 2025, 2100].map(buildGoalInYear) });

    expect(within(getAxis()).queryAllByText(/(2021|2029)$/)).toEqual([]);
  });

  it('renders the labels that a long pan reaches', async () => {
    await renderApp({ goals: [1990, 2025, 2100].map(buildGoalInYear) });

    await performGesture(
      ['timeline-pan'],
      [{ translationX: 0 }, { translationX: -11_000, velocityX: 0 }],
    );

    expect(within(getAxis()).getByText('Jan 2035')).toBeOnTheScreen();
  });

  it('keeps moving after a fast release', async () => {
    await renderApp({ goals: [1990, 2025, 2100].map(buildGoalInYear) });

    await performGesture(['timeline-pan'], [{ translationX: 0, velocityX: -24_000 }]);
    await performAxisAction('increment');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/202[6-9]$/),
    );
  });

  it('points to each goal that is out of view, with its nearest date', async () => {
    await renderApp({ goals: [1990, 2025, 2100].map(buildGoalInYear) });

    const buttons = screen.getAllByRole('button', { name: /^Scroll to/ });

    expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Scroll to Goal of 1990, Mar 31, 1990',
      'Scroll to Goal of 2100, Jan 1, 2100',
    ]);
  });

  it('has no Today button while today is in view', async () => {
    await renderApp({ goals: [buildGoal()] });

    expect(screen.queryByRole('button', { name: 'Today' })).toBeNull();
  });

  it.each([1990, 2100])('opens on the only goal when it is in %d', async (year) => {
    await renderApp({ goals: [buildGoalInYear(year)] });

    expect(screen.queryByRole('button', { name: /^Scroll to/ })).toBeNull();
    expect(screen.getByRole('button', { name: 'Today' })).toBeOnTheScreen();
  });

  it('renders only the bands near the viewport', async () => {
    await renderApp({
      goals: Array.from({ length: 100 }, (_, sortOrder) => buildGoal({ sortOrder })),
    });

    expect(screen.getAllByLabelText(/^Timeline of/).length).toBeLessThan(20);
  });
});

describe('today', () => {
  const renderGoalDueOn = (dueDate, options) =>
    renderApp({
      goals: [buildGoal({ checkpoints: [{ dueDate }] })],
      settings: { reduceMotion: true },
      ...options,
    });

  it('is still the due date at 20:00 in Los Angeles', async () => {
    await renderGoalDueOn('2025-03-01', {
      now: '2025-03-02T04:00:00.000Z',
      timeZone: 'America/Los_Angeles',
    });

    expect(screen.getByText('Saturday, March 1')).toBeOnTheScreen();
    expect(getCard()).toHaveAccessibleName(/On track.*Mar 1$/);
  });

  it('advances at midnight, with the overdue count', async () => {
    const { clock } = await renderGoalDueOn('2025-03-10', { now: '2025-03-10T23:59:00.000Z' });

    clock.setNow('2025-03-11T00:00:00.000Z');
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Tuesday, March 11')).toBeOnTheScreen();
    expect(getCard()).toHaveAccessibleName(/1 overdue/);
    expect(getFocusedBand()).toHaveAccessibleName(/yesterday$/);
  });

  it('follows a change of time zone without a restart', async () => {
    const { clock } = await renderApp({ now: '2025-06-10T02:00:00.000Z', timeZone: 'Asia/Tokyo' });
    await setAppState('background');

    clock.setTimeZone('America/Los_Angeles');
    await setAppState('active');

    expect(screen.getByText('Monday, June 9')).toBeOnTheScreen();
  });
});
