import { describe, expect, it } from 'vitest';

import { createEditDraft } from './creation';
import { renameDraftCheckpoint } from './edits';
import { mergeStoredGoal } from './merge';
import {
  applyPlan,
  countReplacedCustomTitles,
  findRhythmWithinLimit,
  generateDraftCheckpoints,
  getPlanningRange,
  isRhythmWithinLimit,
} from './replacement';
import {
  buildDraftContext,
  buildNewDraft,
  getDueDates,
  getTitles,
} from '../../test/draft-builders';
import { buildGoal } from '../../test/goal-builders';

const context = buildDraftContext();
const MONTHLY = { rhythmUnit: 'month', rhythmInterval: 1 };

function buildDraftWithDoneCheckpoints(doneCount) {
  return createEditDraft(
    buildGoal({ checkpoints: Array(doneCount).fill({ status: 'done', dueDate: '2025-01-02' }) }),
  );
}

describe('generateDraftCheckpoints', () => {
  it("numbers the titles and gives the last the goal's title", () => {
    const draft = generateDraftCheckpoints(buildNewDraft(MONTHLY), context);

    expect(getTitles(draft)).toEqual(['Checkpoint 1', 'Checkpoint 2', 'Learn to swim']);
  });

  it('numbers the last title too while the goal has none', () => {
    const draft = generateDraftCheckpoints(buildNewDraft({ ...MONTHLY, title: ' ' }), context);

    expect(getTitles(draft).at(-1)).toBe('Checkpoint 3');
  });

  it('keeps a done checkpoint and skips its date', () => {
    const goal = buildGoal({
      title: 'Race',
      checkpoints: [{ title: 'Done', dueDate: '2025-02-01', status: 'done' }],
    });

    const draft = generateDraftCheckpoints(createEditDraft(goal), context);

    expect(getTitles(draft)).toEqual(['Done', 'Checkpoint 2', 'Race']);
  });

  it('keeps a pending checkpoint that has a journal entry', () => {
    const goal = buildGoal({ title: 'Race' });
    const entries = [{ id: 'entry', checkpointId: goal.checkpoints[1].id }];
    const draft = mergeStoredGoal(createEditDraft(goal), goal, entries, context.today);

    expect(getTitles(generateDraftCheckpoints(draft, context))).toEqual([
      'Checkpoint 1',
      'Run 10 km',
      'Race',
    ]);
  });

  it('skips past dates for a saved goal with a future target', () => {
    const draft = generateDraftCheckpoints(
      createEditDraft(buildGoal()),
      buildDraftContext('2025-03-01'),
    );

    expect(getDueDates(draft)).toEqual(['2025-03-01', '2025-03-31']);
  });

  it('includes past dates for a saved goal with a past target', () => {
    const draft = generateDraftCheckpoints(
      createEditDraft(buildGoal()),
      buildDraftContext('2025-06-01'),
    );

    expect(getDueDates(draft)).toEqual(['2025-02-01', '2025-03-01', '2025-03-31']);
  });

  it('includes past dates for a new goal', () => {
    const draft = generateDraftCheckpoints(buildNewDraft(MONTHLY), buildDraftContext('2025-03-15'));

    expect(getDueDates(draft)).toEqual(['2025-02-01', '2025-03-01', '2025-04-01']);
  });
});

describe('isRhythmWithinLimit', () => {
  it.each([
    [57, true],
    [58, false],
  ])('with %i kept checkpoints and 3 generated ones is %s', (doneCount, expected) => {
    expect(isRhythmWithinLimit(buildDraftWithDoneCheckpoints(doneCount), context.today)).toBe(
      expected,
    );
  });
});

describe('findRhythmWithinLimit', () => {
  it('offers every 3 weeks for 1,000 days', () => {
    const draft = buildNewDraft({ targetDate: '2027-09-28' });

    expect(findRhythmWithinLimit(draft, context.today)).toEqual({
      rhythmUnit: 'week',
      rhythmInterval: 3,
    });
  });

  it('offers nothing when the kept checkpoints fill the goal', () => {
    expect(findRhythmWithinLimit(buildDraftWithDoneCheckpoints(60), context.today)).toBeUndefined();
  });
});

describe('applyPlan', () => {
  const items = [
    { title: 'Outline', dueDate: '2025-02-01' },
    { title: 'Draft', dueDate: '2025-03-01' },
  ];

  it('replaces the pending checkpoints with ones from the source "ai"', () => {
    const draft = applyPlan(createEditDraft(buildGoal()), items, context);

    expect(draft.checkpoints).toMatchObject(items.map((item) => ({ ...item, source: 'ai' })));
  });

  it('uses only the items that fit beside the kept checkpoints', () => {
    const draft = applyPlan(buildDraftWithDoneCheckpoints(59), items, context);

    expect(getTitles(draft).slice(59)).toEqual(['Outline']);
  });
});

describe('countReplacedCustomTitles', () => {
  it('counts only the generated titles that were changed', () => {
    const draft = generateDraftCheckpoints(buildNewDraft(), context);

    expect(
      countReplacedCustomTitles(renameDraftCheckpoint(draft, draft.checkpoints[0].id, 'Float')),
    ).toBe(1);
  });

  it('recognizes a changed title in a saved goal', () => {
    const checkpoints = ['Checkpoint 1', 'Float', 'Swim'].map((title) => ({
      title,
      source: 'generated',
    }));

    expect(
      countReplacedCustomTitles(createEditDraft(buildGoal({ title: 'Swim', checkpoints }))),
    ).toBe(1);
  });

  it('does not count kept checkpoints', () => {
    expect(countReplacedCustomTitles(buildDraftWithDoneCheckpoints(2))).toBe(0);
  });
});

describe('getPlanningRange', () => {
  it.each([
    ['has not started', '2024-12-01', '2025-01-01'],
    ['is underway', '2025-02-10', '2025-02-10'],
    ['ends today', '2025-03-31', '2025-01-01'],
  ])('for a saved goal that %s on %s, starts on %s', (_description, today, expectedDate) => {
    expect(getPlanningRange(createEditDraft(buildGoal()), today).startDate).toBe(expectedDate);
  });

  it('keeps the past start date of a new goal', () => {
    expect(getPlanningRange(buildNewDraft(), '2025-02-10').startDate).toBe('2025-01-01');
  });
});
