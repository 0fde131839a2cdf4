import { buildGoal } from '@starwend/core/test/goal-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform, StyleSheet } from 'react-native';

import { showToast, TOAST_DURATION_MS } from '../../src/lib/toast-store';
import { motion, spacing } from '../../src/theme';
import { advanceTime, flushUpdates, pressButton, renderApp } from '../support/render-app';

const goal = buildGoal();

async function openGoalMenu() {
  await renderApp({ goals: [goal], url: `/goals/${goal.id}` });
  await pressButton('Goal options');
}

function queryMenuHeading() {
  return screen.queryByRole('heading', { name: 'Goal options' });
}

function getLastFocusedText() {
  const [element] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  return element.props.children;
}

function getToastPosition() {
  let node = screen.getByRole('alert');
  while (StyleSheet.flatten(node.props.style)?.position !== 'absolute') node = node.parent;
  const { top, bottom } = StyleSheet.flatten(node.props.style);
  return { top, bottom };
}

describe('sheet', () => {
  it('hides the screen below it from screen readers', async () => {
    await openGoalMenu();

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  it("moves the screen reader's focus to its title", async () => {
    await openGoalMenu();

    await advanceTime(motion.slowMs);

    expect(getLastFocusedText()).toBe('Goal options');
  });

  it('closes on a tap on the scrim', async () => {
    await openGoalMenu();

    await pressButton('Dismiss');

    expect(queryMenuHeading()).toBeNull();
  });

  it.each(['accessibilityTap', 'accessibilityEscape'])('closes on %s', async (eventName) => {
    await openGoalMenu();

    fireEvent(screen.getByRole('button', { name: 'Dismiss' }), eventName);
    await flushUpdates();

    expect(queryMenuHeading()).toBeNull();
  });

  if (Platform.OS === 'android') {
    it("closes on the system's Back button and leaves its screen open", async () => {
      await openGoalMenu();

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await flushUpdates();

      expect(screen.getByRole('button', { name: 'Goal options' })).toBeOnTheScreen();
    });
  }
});

describe('dialog', () => {
  it("moves the screen reader's focus to its title", async () => {
    await openGoalMenu();
    await pressButton('Delete goal');

    await advanceTime(motion.slowMs);

    expect(getLastFocusedText()).toMatch(/^Delete/);
  });
});

describe('toast', () => {
  it('disappears after its duration', async () => {
    await renderApp();
    act(() => showToast({ message: 'Saved' }));

    await advanceTime(TOAST_DURATION_MS);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it("stays clear of an open sheet's buttons", async () => {
    await openGoalMenu();

    act(() => showToast({ message: 'Saved' }));

    expect(getToastPosition()).toEqual({ top: spacing.sm, bottom: undefined });
  });
});

describe('Back button', () => {
  it('closes one screen on a double tap', async () => {
    await renderApp({ url: '/settings' });
    await pressButton(/^Checkpoint reminders/);
    const backButton = screen.getByRole('button', { name: 'Back' });

    act(() => {
      fireEvent.press(backButton);
      fireEvent.press(backButton);
    });
    await flushUpdates();

    expect(screen).toHavePathname('/settings');
  });
});
