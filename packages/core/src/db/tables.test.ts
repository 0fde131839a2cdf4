import { describe, expect, it } from 'vitest';

import { createCoreServices } from '../../test/core-services';
import { loadDataSet } from '../../test/data-set';
import { buildGoal } from '../../test/goal-builders';

async function openPopulatedConnection() {
  const services = await createCoreServices();
  const goal = buildGoal();
  const entry = {
    checkpointId: goal.checkpoints[0].id,
    text: 'Note',
    createdAt: goal.createdAt,
    photoCount: 1,
  };
  await loadDataSet(services, { goals: [goal], entries: [entry] });
  return services.connection;
}

describe('tables', () => {
  it.each([
    ['goals_title', "UPDATE goals SET title = ''"],
    ['goals_span', 'UPDATE goals SET target_date = start_date'],
    ['goals_span', "UPDATE goals SET target_date = date(start_date, '+1001 days')"],
    ['goals_status', "UPDATE goals SET status = 'paused'"],
    ['checkpoints_due_date', "UPDATE checkpoints SET due_date = '3/1/2025'"],
    ['checkpoints_completed_at', "UPDATE checkpoints SET status = 'done'"],
    ['photo_stamps_position', 'UPDATE photo_stamps SET position = 3'],
  ])('%s refuses: %s', async (constraint, sql) => {
    const connection = await openPopulatedConnection();

    await expect(connection.executeScript(sql)).rejects.toThrow(constraint);
  });

  it('refuses a checkpoint of a goal that does not exist', async () => {
    const connection = await openPopulatedConnection();

    await expect(
      connection.executeScript("UPDATE checkpoints SET goal_id = 'unknown'"),
    ).rejects.toThrow('FOREIGN KEY');
  });

  it.each(['checkpoints', 'journal_entries', 'photo_stamps'])(
    'deletes %s with their goal',
    async (table) => {
      const connection = await openPopulatedConnection();

      await connection.executeScript('DELETE FROM goals');

      expect(await connection.executeStatement(`SELECT id FROM ${table}`, [])).toEqual([]);
    },
  );
});
