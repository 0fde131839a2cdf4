import { describe, expect, it } from 'vitest';

import { renameCheckpoint, setCheckpointDueDate } from './editing';
import { createCoreServices } from '../../test/core-services';
import { seedGoal } from '../../test/goal-builders';

describe('renameCheckpoint', () => {
  it('changes only the title of a done checkpoint', async () => {
    const services = await createCoreServices();
    const { checkpoints } = await seedGoal(services, { checkpoints: [{ status: 'done' }] });

    const goal = await renameCheckpoint(services, { ...checkpoints[0], title: 'Park run' });

    expect(goal.checkpoints).toEqual([{ ...checkpoints[0], title: 'Park run' }]);
  });

  it('refuses a blank title', async () => {
    const services = await createCoreServices();
    const { checkpoints } = await seedGoal(services);

    await expect(renameCheckpoint(services, { ...checkpoints[0], title: ' ' })).rejects.toThrow(
      'Give it a title.',
    );
  });
});

describe('setCheckpointDueDate', () => {
  it('renumbers pending checkpoints in their new order', async () => {
    const services = await createCoreServices();
    const { checkpoints } = await seedGoal(services);

    const goal = await setCheckpointDueDate(services, { ...checkpoints[0], dueDate: '2025-03-15' });

    expect(goal.checkpoints).toMatchObject([
      { title: 'Run 10 km', index: 0 },
      { title: 'Run 5 km', index: 1, dueDate: '2025-03-15' },
      { title: 'Race day', index: 2 },
    ]);
  });

  it('refuses a date after the target', async () => {
    const services = await createCoreServices();
    const { checkpoints } = await seedGoal(services);

    await expect(
      setCheckpointDueDate(services, { ...checkpoints[0], dueDate: '2025-04-01' }),
    ).rejects.toThrow('between the start and the target');
  });

  it('refuses a done checkpoint', async () => {
    const services = await createCoreServices();
    const { checkpoints } = await seedGoal(services, { checkpoints: [{ status: 'done' }] });

    await expect(
      setCheckpointDueDate(services, { ...checkpoints[0], dueDate: '2025-03-15' }),
    ).rejects.toThrow('dueDate is read-only');
  });
});
