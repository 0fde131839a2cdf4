import { describe, expect, it } from 'vitest';

import { listGoals, updateGoal } from './storage';
import { createCoreServices } from '../../test/core-services';
import { seedGoal } from '../../test/goal-builders';

describe('listGoals', () => {
  it('returns a stored goal unchanged', async () => {
    const services = await createCoreServices();
    const goal = await seedGoal(services);

    expect(await listGoals(services)).toEqual([goal]);
  });

  it('orders goals by sortOrder', async () => {
    const services = await createCoreServices();
    await seedGoal(services, { title: 'B', sortOrder: 1 });
    await seedGoal(services, { title: 'A', sortOrder: 0 });

    expect((await listGoals(services)).map(({ title }) => title)).toEqual(['A', 'B']);
  });
});

describe('upsertGoal', () => {
  it('stores a title of 79 letters and one emoji outside the BMP whole', async () => {
    const services = await createCoreServices();
    const title = `${'a'.repeat(79)}🌟`;
    await seedGoal(services, { title });

    expect(await listGoals(services)).toMatchObject([{ title }]);
  });

  it('stores SQL syntax in a title as text', async () => {
    const services = await createCoreServices();
    const title = `'); DROP TABLE goals; --`;
    await seedGoal(services, { title });

    expect(await listGoals(services)).toMatchObject([{ title }]);
  });

  it('refuses a checkpoint outside the date range', async () => {
    const services = await createCoreServices();

    await expect(seedGoal(services, { checkpoints: [{ dueDate: '2025-04-01' }] })).rejects.toThrow(
      'Choose a date between the start and the target.',
    );
  });

  it('derives the completed status when every checkpoint is done', async () => {
    const services = await createCoreServices();
    const goal = await seedGoal(services, { checkpoints: [{ status: 'done' }] });

    expect(goal.status).toBe('completed');
  });
});

describe('updateGoal', () => {
  it('sets updatedAt from the clock', async () => {
    const services = await createCoreServices();
    const { id } = await seedGoal(services);
    services.clock.setNow('2025-02-02T08:00:00.000Z');

    const goal = await updateGoal(services, id, (stored) => ({ ...stored, title: 'Renamed' }));

    expect(goal.updatedAt).toBe('2025-02-02T08:00:00.000Z');
  });

  it('deletes the checkpoints that the result omits', async () => {
    const services = await createCoreServices();
    const { id, checkpoints } = await seedGoal(services);

    await updateGoal(services, id, (stored) => ({ ...stored, checkpoints: [checkpoints[0]] }));

    expect((await listGoals(services))[0].checkpoints).toEqual([checkpoints[0]]);
  });

  it('refuses to change an archived goal', async () => {
    const services = await createCoreServices();
    const { id } = await seedGoal(services, { status: 'archived' });

    await expect(
      updateGoal(services, id, (stored) => ({ ...stored, title: 'Renamed' })),
    ).rejects.toThrow('read-only');
  });

  it('leaves the goal unchanged when its last statement fails', async () => {
    const services = await createCoreServices();
    const goal = await seedGoal(services);
    services.connection.setFailureCondition((sql) => sql.startsWith('insert into "checkpoints"'));

    await expect(
      updateGoal(services, goal.id, (stored) => ({ ...stored, title: 'Renamed' })),
    ).rejects.toThrow();

    expect(await listGoals(services)).toEqual([goal]);
  });
});
