import { describe, expect, it } from 'vitest';

import { createEditDraft } from './creation';
import { removeDraftCheckpoint, setDraftCheckpointDate, setDraftDates } from './edits';
import { addListItems } from './list-review';
import { mergeStoredGoal } from './merge';
import { listEntryReferences, saveGoalDraft } from './storage';
import { createCoreServices } from '../../test/core-services';
import { loadDataSet } from '../../test/data-set';
import { buildDraftContext, buildNewDraft } from '../../test/draft-builders';
import { buildGoal, seedGoal } from '../../test/goal-builders';
import { completeCheckpoint, revertCheckpointCompletion } from '../checkpoints';
import { archiveGoal, deleteGoal, listGoals } from '../goals';
import { updateEntryDraft } from '../journal';

const TODAY = '2025-01-01';

async function openDraft(overrides) {
  const services = await createCoreServices();
  const goal = await seedGoal(services, overrides);
  return { services, goal, draft: createEditDraft(goal), firstCheckpoint: goal.checkpoints[0] };
}

/** Stores two entries with a photo each, and removes their checkpoint from a draft that knows some. */
async function removeCheckpointWithEntries({ knownEntryCount }) {
  const services = await createCoreServices();
  const goal = buildGoal();
  const checkpointId = goal.checkpoints[0].id;
  const entry = { checkpointId, text: 'Note', createdAt: goal.createdAt, photoCount: 1 };
  await loadDataSet(services, { goals: [goal], entries: [entry, entry] });
  const knownEntries = (await listEntryReferences(services, goal.id)).slice(0, knownEntryCount);
  const draft = mergeStoredGoal(createEditDraft(goal), goal, knownEntries, TODAY);
  return { services, goal, draft: removeDraftCheckpoint(draft, checkpointId) };
}

describe('saveGoalDraft for a new goal', () => {
  it('generates an untouched list', async () => {
    const goal = await saveGoalDraft(await createCoreServices(), buildNewDraft());

    expect(goal.checkpoints.map(({ source }) => source)).toEqual(Array(7).fill('generated'));
  });

  it('stores the goal after the existing ones', async () => {
    const services = await createCoreServices();
    const existingGoal = await seedGoal(services, { sortOrder: 7 });

    const goal = await saveGoalDraft(services, buildNewDraft());

    expect(await listGoals(services)).toEqual([existingGoal, goal]);
  });

  it('rejects an invalid draft', async () => {
    await expect(
      saveGoalDraft(await createCoreServices(), buildNewDraft({ title: '' })),
    ).rejects.toThrow('Give it a title.');
  });
});

describe('saveGoalDraft for a saved goal', () => {
  it('changes only updatedAt for an unchanged draft', async () => {
    const { services, goal, draft } = await openDraft();

    expect(await saveGoalDraft(services, draft)).toEqual({
      ...goal,
      updatedAt: '2025-01-01T12:00:00.000Z',
    });
  });

  it('keeps the index of a done checkpoint when a pending one moves before it', async () => {
    const { services, draft } = await openDraft({ checkpoints: [{ status: 'done' }, {}] });

    const goal = await saveGoalDraft(
      services,
      setDraftCheckpointDate(draft, draft.checkpoints[1].id, '2025-01-10'),
    );

    expect(goal.checkpoints).toMatchObject([
      { status: 'pending', index: 1 },
      { status: 'done', index: 0 },
    ]);
  });

  it('makes a completed goal active when a checkpoint is added', async () => {
    const { services, draft } = await openDraft({ checkpoints: [{ status: 'done' }] });

    const goal = await saveGoalDraft(
      services,
      addListItems(draft, [{ title: 'One more', dueDate: null }], buildDraftContext()),
    );

    expect(goal.status).toBe('active');
  });

  it('deletes the entries and photo files of a removed checkpoint', async () => {
    const { services, goal, draft } = await removeCheckpointWithEntries({ knownEntryCount: 2 });

    await saveGoalDraft(services, draft);

    expect(await listEntryReferences(services, goal.id)).toEqual([]);
    expect(services.fileStore.files.size).toBe(0);
  });

  it('keeps every row and file when the last statement fails', async () => {
    const { services, goal, draft } = await removeCheckpointWithEntries({ knownEntryCount: 2 });
    services.connection.setFailureCondition((sql) => sql.startsWith('insert into "checkpoints"'));

    await expect(saveGoalDraft(services, draft)).rejects.toThrow();

    expect(await listGoals(services)).toEqual([goal]);
    expect(services.fileStore.files.size).toBe(2);
  });
});

describe('saveGoalDraft after a change while the draft was open', () => {
  it('keeps a completion, with its date, when the draft re-dated that checkpoint', async () => {
    const { services, draft, firstCheckpoint } = await openDraft();
    const { checkpoints } = await completeCheckpoint(services, firstCheckpoint);

    const goal = await saveGoalDraft(
      services,
      setDraftDates(draft, { targetDate: '2025-06-30' }, TODAY),
    );

    expect(goal.checkpoints[0]).toEqual(checkpoints[0]);
  });

  it('keeps a completion when the draft removed that checkpoint', async () => {
    const { services, draft, firstCheckpoint } = await openDraft();
    const { checkpoints } = await completeCheckpoint(services, firstCheckpoint);

    const goal = await saveGoalDraft(services, removeDraftCheckpoint(draft, firstCheckpoint.id));

    expect(goal.checkpoints).toEqual(checkpoints);
  });

  it("writes nothing when a completion lies outside the draft's dates", async () => {
    const { services, draft, firstCheckpoint } = await openDraft();
    const goal = await completeCheckpoint(services, firstCheckpoint);

    await expect(
      saveGoalDraft(services, setDraftDates(draft, { startDate: '2025-02-15' }, TODAY)),
    ).rejects.toThrow();

    expect(await listGoals(services)).toEqual([goal]);
  });

  it('does not restore a completion that was reverted', async () => {
    const { services, draft, firstCheckpoint } = await openDraft({
      checkpoints: [{ status: 'done' }],
    });
    await revertCheckpointCompletion(services, firstCheckpoint);

    const goal = await saveGoalDraft(services, draft);

    expect(goal.checkpoints).toMatchObject([{ status: 'pending', completedAt: null }]);
  });

  it('keeps a removed checkpoint that has gained an entry', async () => {
    const { services, goal, draft } = await removeCheckpointWithEntries({ knownEntryCount: 1 });

    await saveGoalDraft(services, draft);

    expect(await listEntryReferences(services, goal.id)).toHaveLength(2);
    expect(services.fileStore.files.size).toBe(2);
  });

  it('keeps a removed checkpoint that has gained an unsaved entry', async () => {
    const { services, goal, draft, firstCheckpoint } = await openDraft();
    const target = { checkpointId: firstCheckpoint.id, entryId: null };
    await updateEntryDraft(services, target, { text: 'Half a thought' });

    const { checkpoints } = await saveGoalDraft(
      services,
      removeDraftCheckpoint(draft, firstCheckpoint.id),
    );

    expect(checkpoints).toEqual(goal.checkpoints);
  });

  it.each([
    ['deleted', deleteGoal],
    ['archived', archiveGoal],
  ])('rejects the draft of a goal that was %s', async (_description, changeGoal) => {
    const { services, draft } = await openDraft();
    await changeGoal(services, draft.id);

    await expect(saveGoalDraft(services, draft)).rejects.toThrow('deleted or archived');
  });
});
