import { describe, expect, it } from 'vitest';

import { archiveGoal, deleteGoal, restoreGoal } from './lifecycle';
import { createCoreServices } from '../../test/core-services';
import { loadDataSet } from '../../test/data-set';
import { buildGoal, seedGoal } from '../../test/goal-builders';

describe('archiveGoal', () => {
  it('changes only the status and updatedAt', async () => {
    const services = await createCoreServices();
    const goal = await seedGoal(services);

    expect(await archiveGoal(services, goal.id)).toEqual({
      ...goal,
      status: 'archived',
      updatedAt: '2025-01-01T12:00:00.000Z',
    });
  });

  it('leaves an archived goal unchanged', async () => {
    const services = await createCoreServices();
    const goal = await seedGoal(services, { status: 'archived' });

    expect(await archiveGoal(services, goal.id)).toEqual(goal);
  });
});

describe('restoreGoal', () => {
  it.each([
    ['active', 'pending'],
    ['completed', 'done'],
  ])('makes the goal %s if its checkpoint is %s', async (expectedStatus, status) => {
    const services = await createCoreServices();
    const goal = await seedGoal(services, { status: 'archived', checkpoints: [{ status }] });

    expect((await restoreGoal(services, goal.id)).status).toBe(expectedStatus);
  });
});

describe('deleteGoal', () => {
  async function seedGoalsWithPhotos(goalCount) {
    const services = await createCoreServices();
    const goals = Array.from({ length: goalCount }, () => buildGoal());
    const entries = goals.map(({ checkpoints, createdAt }) => ({
      checkpointId: checkpoints[0].id,
      text: 'Note',
      createdAt,
      photoCount: 2,
    }));
    await loadDataSet(services, { goals, entries });
    return { services, goals };
  }

  async function countRowsAndFiles({ connection, fileStore }) {
    const counts = { files: fileStore.files.size };
    for (const table of ['goals', 'checkpoints', 'journal_entries', 'photo_stamps']) {
      counts[table] = (await connection.executeStatement(`select id from ${table}`, [])).length;
    }
    return counts;
  }

  const ONE_GOAL = { goals: 1, checkpoints: 3, journal_entries: 1, photo_stamps: 2, files: 2 };
  const NO_GOAL = { goals: 0, checkpoints: 0, journal_entries: 0, photo_stamps: 0, files: 0 };

  it('leaves no child row or file', async () => {
    const { services, goals } = await seedGoalsWithPhotos(1);

    await deleteGoal(services, goals[0].id);

    expect(await countRowsAndFiles(services)).toEqual(NO_GOAL);
  });

  it("keeps another goal's rows and files", async () => {
    const { services, goals } = await seedGoalsWithPhotos(2);

    await deleteGoal(services, goals[0].id);

    expect(await countRowsAndFiles(services)).toEqual(ONE_GOAL);
  });

  it('keeps every row and file if the commit fails', async () => {
    const { services, goals } = await seedGoalsWithPhotos(1);
    services.connection.setFailureCondition((sql) => sql === 'COMMIT');

    await expect(deleteGoal(services, goals[0].id)).rejects.toThrow();

    expect(await countRowsAndFiles(services)).toEqual(ONE_GOAL);
  });
});
