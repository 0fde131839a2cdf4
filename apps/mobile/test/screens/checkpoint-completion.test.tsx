import { buildGoal } from '@starwend/core/test/goal-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { PathHighlight } from '../../src/components/checkpoint-path/PathHighlight';
import { completionTiming } from '../../src/lib/completion-timing';
import { navigateToEntryEditor } from '../../src/lib/navigation';
import {
  finishAnimation,
  getStoredGoal,
  queryButton,
  renderGoalDetail,
  startCompletion,
} from '../support/goal-detail';
import { advanceTime, flushUpdates, pressButton, restartApp } from '../support/render-app';

const REDUCED_MOTION = { settings: { reduceMotion: true } };

async function completeSecondCheckpoint(options) {
  const services = await renderGoalDetail(buildGoal(), options);
  await startCompletion(/^Run 10 km,/);
  await finishAnimation();
  return services;
}

/** A canvas has no roles or labels, so its content is found by component type. */
function queryHighlight() {
  return screen.UNSAFE_queryByType(PathHighlight);
}

describe('completing a checkpoint', () => {
  it('stores the completion before the animation plays', async () => {
    const services = await renderGoalDetail(buildGoal());

    await startCompletion(/^Run 10 km,/);

    expect((await getStoredGoal(services)).checkpoints).toMatchObject([
      { status: 'pending' },
      { status: 'done', completedAt: '2025-01-01T12:00:00.000Z' },
      { status: 'pending' },
    ]);
  });

  it('moves a highlight along the path', async () => {
    await renderGoalDetail(buildGoal());
    await startCompletion(/^Run 10 km,/);

    await advanceTime((completionTiming.travelStartMs + completionTiming.arrivalMs) / 2);

    const pathProgress = queryHighlight().props.pathProgress.get();
    expect(pathProgress).toBeGreaterThan(0.2);
    expect(pathProgress).toBeLessThan(0.8);
  });

  it.each([
    { origin: 'the start point', firstStatus: 'pending', segmentCount: 3 },
    { origin: 'the nearest earlier done checkpoint', firstStatus: 'done', segmentCount: 2 },
  ])('starts the highlight at $origin', async ({ firstStatus, segmentCount }) => {
    const checkpoints = [{ status: firstStatus }, {}, {}, { status: 'done' }];
    await renderGoalDetail(buildGoal({ checkpoints }));

    await startCompletion(/^Checkpoint 3,/);

    expect(queryHighlight().props.segments).toHaveLength(segmentCount);
  });

  it('shows the row as done only when the highlight arrives', async () => {
    await renderGoalDetail(buildGoal());
    await startCompletion(/^Run 10 km,/);
    expect(queryButton(/^Run 10 km,.* not lit$/)).toBeOnTheScreen();

    await advanceTime(completionTiming.feedbackMs);

    expect(queryButton(/^Run 10 km,.* lit Jan 1$/)).toBeOnTheScreen();
  });

  it("plays three quiet rising tones and then the checkpoint's own", async () => {
    const { tonePlayer } = await completeSecondCheckpoint();

    expect(tonePlayer.playTone.mock.calls).toEqual([
      [5, 0.3],
      [6, 0.3],
      [0, 0.3],
      [1, 1],
    ]);
  });

  it('plays one haptic, also for a double tap', async () => {
    const { haptics } = await renderGoalDetail(buildGoal());
    await pressButton(/^Run 10 km,/);
    const button = queryButton('Illuminate');

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushUpdates();
    await finishAnimation();

    expect(haptics.playHaptic.mock.calls).toEqual([['success']]);
  });

  it('announces the completion', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await completeSecondCheckpoint();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('“Run 10 km” is lit');
  });

  it('plays no tone with Sound off', async () => {
    const { tonePlayer } = await completeSecondCheckpoint({ settings: { soundOn: false } });

    expect(tonePlayer.playTone).not.toHaveBeenCalled();
  });

  it('plays no haptic with Haptics off', async () => {
    const { haptics } = await completeSecondCheckpoint({ settings: { hapticsOn: false } });

    expect(haptics.playHaptic).not.toHaveBeenCalled();
  });

  it('skips to the final tone with reduced motion', async () => {
    const { tonePlayer } = await renderGoalDetail(buildGoal(), REDUCED_MOTION);

    await startCompletion(/^Run 10 km,/);

    expect(queryHighlight()).toBeNull();
    expect(tonePlayer.playTone.mock.calls).toEqual([[1, 1]]);
  });

  it('shows an error instead of the animation if the write fails', async () => {
    const services = await renderGoalDetail(buildGoal());
    services.connection.setFailureCondition((sql) => sql.startsWith('insert'));

    await startCompletion(/^Run 10 km,/);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
    expect(queryHighlight()).toBeNull();
  });

  it('keeps the completion if the app is killed during the animation', async () => {
    const goal = buildGoal();
    const services = await renderGoalDetail(goal);
    await startCompletion(/^Run 10 km,/);

    await restartApp(services, `/goals/${goal.id}`);

    expect(queryButton(/^Run 10 km,.* lit Jan 1$/)).toBeOnTheScreen();
  });

  it('opens the entry editor from the toast', async () => {
    await completeSecondCheckpoint();

    await pressButton('Add a note');

    expect(screen).toHavePathname('/journal/editor');
  });
});

describe('leaving during the animation', () => {
  it('goes back with the Back button', async () => {
    await renderGoalDetail(buildGoal());
    await startCompletion(/^Run 10 km,/);

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  it('offers Undo on the previous screen', async () => {
    const services = await renderGoalDetail(buildGoal());
    await startCompletion(/^Run 10 km,/);
    await pressButton('Back');

    await pressButton('Undo');

    expect((await getStoredGoal(services)).checkpoints[1].status).toBe('pending');
  });

  it('opens no summary over a screen that covers the goal', async () => {
    const goal = buildGoal({ checkpoints: [{}] });
    await renderGoalDetail(goal);
    await startCompletion(/^Checkpoint 1,/);
    act(() => navigateToEntryEditor(goal.checkpoints[0].id));

    await finishAnimation();

    expect(screen).toHavePathname('/journal/editor');
  });
});

describe('reverting a completion', () => {
  it('makes the checkpoint pending with Undo', async () => {
    const services = await completeSecondCheckpoint();

    await pressButton('Undo');

    const { checkpoints } = await getStoredGoal(services);
    expect(checkpoints[1]).toMatchObject({ status: 'pending', completedAt: null });
  });

  it('offers Undo for 5 seconds', async () => {
    await renderGoalDetail(buildGoal(), REDUCED_MOTION);
    await startCompletion(/^Run 10 km,/);
    await advanceTime(4700);
    expect(queryButton('Undo')).toBeOnTheScreen();

    await advanceTime(300);

    expect(queryButton('Undo')).toBeNull();
  });

  it('keeps the journal entries of a checkpoint that is marked as not done', async () => {
    const goal = buildGoal({ checkpoints: [{ status: 'done' }] });
    const entry = { checkpointId: goal.checkpoints[0].id, text: 'Hi', createdAt: goal.createdAt };
    await renderGoalDetail(goal, { entries: [entry] });
    await pressButton(/^Checkpoint 1,/);

    await pressButton('Mark as not done');
    await pressButton('Dismiss');

    expect(queryButton(/^Checkpoint 1,.* not lit, 1 entry$/)).toBeOnTheScreen();
  });
});
