import { describe, expect, it } from 'vitest';

import { createEditDraft } from './creation';
import { removeDraftCheckpoint, renameDraftCheckpoint, setDraftDates } from './edits';
import { addListItems } from './list-review';
import { saveGoalDraft } from './storage';
import { createCoreServices } from '../../test/core-services';
import { buildDraftContext, getDueDates, getTitles } from '../../test/draft-builders';
import { seedGoal } from '../../test/goal-builders';
import { applyReschedule, renameCheckpoint, setCheckpointDueDate } from '../checkpoints';
import { updateGoal } from '../goals';

async function openDraft() {
  const services = await createCoreServices();
  const goal = await seedGoal(services);
  return { services, draft: createEditDraft(goal), firstCheckpoint: goal.checkpoints[0] };
}

function shiftGoal(services, goalId) {
  return applyReschedule(services, { goalId, strategy: 'shift', today: '2025-02-20' });
}

describe('saveGoalDraft after an edit on another screen', () => {
  it("keeps a checkpoint's new title", async () => {
    const { services, draft, firstCheckpoint } = await openDraft();
    await renameCheckpoint(services, { ...firstCheckpoint, title: 'Park run' });

    const goal = await saveGoalDraft(services, draft);

    expect(getTitles(goal)[0]).toBe('Park run');
  });

  it("keeps a checkpoint's new date", async () => {
    const { services, draft, firstCheckpoint } = await openDraft();
    await setCheckpointDueDate(services, { ...firstCheckpoint, dueDate: '2025-03-10' });

    const goal = await saveGoalDraft(services, draft);

    expect(getDueDates(goal)).toEqual(['2025-03-01', '2025-03-10', '2025-03-31']);
  });

  it('keeps reminders that were turned on', async () => {
    const { services, draft } = await openDraft();
    await updateGoal(services, draft.id, (goal) => ({ ...goal, remindersEnabled: true }));

    const goal = await saveGoalDraft(services, { ...draft, title: 'Run far' });

    expect(goal).toMatchObject({ title: 'Run far', remindersEnabled: true });
  });

  it('keeps a rescheduled target date with its checkpoints', async () => {
    const { services, draft } = await openDraft();
    const expectedGoal = await shiftGoal(services, draft.id);

    expect(await saveGoalDraft(services, draft)).toEqual(expectedGoal);
  });

  it('keeps a checkpoint that a second form added', async () => {
    const { services, draft } = await openDraft();
    const items = [{ title: 'Celebrate', dueDate: null }];
    await saveGoalDraft(services, addListItems(draft, items, buildDraftContext()));

    const goal = await saveGoalDraft(services, draft);

    expect(getTitles(goal)).toContain('Celebrate');
  });

  it('does not restore a checkpoint that a second form removed', async () => {
    const { services, draft, firstCheckpoint } = await openDraft();
    await saveGoalDraft(services, removeDraftCheckpoint(draft, firstCheckpoint.id));

    const goal = await saveGoalDraft(services, draft);

    expect(getTitles(goal)).toEqual(['Run 10 km', 'Race day']);
  });

  it("prefers the draft's title when both renamed a checkpoint", async () => {
    const { services, draft, firstCheckpoint } = await openDraft();
    await renameCheckpoint(services, { ...firstCheckpoint, title: 'Park run' });

    const goal = await saveGoalDraft(
      services,
      renameDraftCheckpoint(draft, firstCheckpoint.id, 'River run'),
    );

    expect(getTitles(goal)[0]).toBe('River run');
  });

  it("prefers the draft's dates when both moved the target", async () => {
    const { services, draft } = await openDraft();
    const movedDraft = setDraftDates(draft, { targetDate: '2025-02-28' }, '2025-01-01');
    await shiftGoal(services, draft.id);

    const goal = await saveGoalDraft(services, movedDraft);

    expect(getDueDates(goal)).toEqual(getDueDates(movedDraft));
  });
});
