import { describe, expect, it } from 'vitest';

import {
  completeCheckpoint,
  revertCheckpointCompletion,
  setCheckpointCompletionDate,
} from './completion';
import { renameCheckpoint } from './editing';
import { getCompletionTones } from './tones';
import { createCoreServices } from '../../test/core-services';
import { seedGoal } from '../../test/goal-builders';
import { listGoals } from '../goals';

describe('completeCheckpoint', () => {
  it('completes only the given checkpoint, at the current time', async () => {
    const services = await createCoreServices();
    const { checkpoints } = await seedGoal(services);

    const goal = await completeCheckpoint(services, checkpoints[1]);

    expect(goal.checkpoints).toEqual([
      checkpoints[0],
      { ...checkpoints[1], status: 'done', completedAt: '2025-01-01T12:00:00.000Z' },
      checkpoints[2],
    ]);
  });

  it('changes nothing on a second call', async () => {
    const services = await createCoreServices();
    const { checkpoints } = await seedGoal(services);
    const goal = await completeCheckpoint(services, checkpoints[0]);
    services.clock.setNow('2025-01-02T12:00:00.000Z');

    await completeCheckpoint(services, checkpoints[0]);

    expect(await listGoals(services)).toEqual([goal]);
  });

  it('completes the goal with its last pending checkpoint', async () => {
    const services = await createCoreServices();
    const { checkpoints } = await seedGoal(services, { checkpoints: [{}, { status: 'done' }] });

    expect((await completeCheckpoint(services, checkpoints[0])).status).toBe('completed');
  });

  it('stores two concurrent completions while a write between them fails', async () => {
    const services = await createCoreServices();
    const { checkpoints } = await seedGoal(services);
    let writeCount = 0;
    services.connection.setFailureCondition(
      (sql) => sql.startsWith('insert into "checkpoints"') && (writeCount += 1) === 2,
    );

    await Promise.allSettled([
      completeCheckpoint(services, checkpoints[0]),
      renameCheckpoint(services, { ...checkpoints[2], title: 'Never stored' }),
      completeCheckpoint(services, checkpoints[1]),
    ]);

    expect((await listGoals(services))[0].checkpoints).toMatchObject([
      { status: 'done' },
      { status: 'done' },
      { title: 'Race day' },
    ]);
  });

  it('refuses a checkpoint of an archived goal', async () => {
    const services = await createCoreServices();
    const { checkpoints } = await seedGoal(services, { status: 'archived' });

    await expect(completeCheckpoint(services, checkpoints[0])).rejects.toThrow('read-only');
  });

  it('refuses an unknown checkpoint', async () => {
    const services = await createCoreServices();
    const { id: goalId } = await seedGoal(services);

    await expect(completeCheckpoint(services, { goalId, id: 'unknown' })).rejects.toThrow(
      'no checkpoint with id unknown',
    );
  });
});

describe('revertCheckpointCompletion', () => {
  it('makes the checkpoint pending with no completedAt', async () => {
    const services = await createCoreServices();
    const { checkpoints } = await seedGoal(services, { checkpoints: [{ status: 'done' }] });

    const goal = await revertCheckpointCompletion(services, checkpoints[0]);

    expect(goal.checkpoints).toMatchObject([{ status: 'pending', completedAt: null }]);
  });

  it('makes a completed goal active', async () => {
    const services = await createCoreServices();
    const { checkpoints } = await seedGoal(services, { checkpoints: [{ status: 'done' }] });

    expect((await revertCheckpointCompletion(services, checkpoints[0])).status).toBe('active');
  });
});

describe('setCheckpointCompletionDate', () => {
  async function moveCompletion(completedAt, completionDate) {
    const services = await createCoreServices();
    services.clock.setTimeZone('America/New_York');
    services.clock.setNow('2025-03-12T14:00:00.000Z');
    const { checkpoints } = await seedGoal(services, { checkpoints: [{ completedAt }] });
    const goal = await setCheckpointCompletionDate(services, { ...checkpoints[0], completionDate });
    return goal.checkpoints[0].completedAt;
  }

  it('keeps the local time across a daylight saving change', async () => {
    expect(await moveCompletion('2025-03-11T01:30:15.250Z', '2025-03-07')).toBe(
      '2025-03-08T02:30:15.250Z',
    );
  });

  it('caps the time at now', async () => {
    expect(await moveCompletion('2025-03-10T22:00:00.000Z', '2025-03-12')).toBe(
      '2025-03-12T14:00:00.000Z',
    );
  });

  it('refuses a pending checkpoint', async () => {
    await expect(moveCompletion(null, '2025-03-07')).rejects.toThrow('has no completedAt');
  });
});

describe('getCompletionTones', () => {
  it.each([
    { index: 0, leadingDegrees: [4, 5, 6], finalDegree: 0 },
    { index: 3, leadingDegrees: [0, 1, 2], finalDegree: 3 },
    { index: 8, leadingDegrees: [5, 6, 0], finalDegree: 1 },
    { index: 59, leadingDegrees: [0, 1, 2], finalDegree: 3 },
  ])('rises to degree $finalDegree for index $index', ({ index, ...expectedTones }) => {
    expect(getCompletionTones({ index })).toEqual(expectedTones);
  });
});
