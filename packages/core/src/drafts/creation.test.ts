import { describe, expect, it } from 'vitest';

import { copyGoalToDraft, createBlankDraft } from './creation';
import { buildDraftContext, buildNewDraft, getDueDates } from '../../test/draft-builders';
import { buildGoal } from '../../test/goal-builders';

describe('createBlankDraft', () => {
  it('starts today, ends in three months and is biweekly', () => {
    expect(createBlankDraft([], buildDraftContext('2025-11-30'))).toMatchObject({
      startDate: '2025-11-30',
      targetDate: '2026-02-28',
      rhythmUnit: 'week',
      rhythmInterval: 2,
    });
  });

  it('takes the least-used color', () => {
    const goals = ['gold', 'gold', 'violet', 'violet', 'teal', 'pink', 'blue'].map((color) =>
      buildGoal({ color }),
    );

    expect(createBlankDraft(goals, buildDraftContext()).color).toBe('teal');
  });

  it('has reminders off while no goal has them', () => {
    expect(createBlankDraft([buildGoal()], buildDraftContext()).remindersEnabled).toBe(false);
  });

  it('has reminders on once any goal has them', () => {
    const goals = [buildGoal(), buildGoal({ remindersEnabled: true })];

    expect(createBlankDraft(goals, buildDraftContext()).remindersEnabled).toBe(true);
  });
});

describe('copyGoalToDraft', () => {
  it('keeps the gaps between dates, counted from today', () => {
    const draft = copyGoalToDraft(buildNewDraft(), buildGoal(), buildDraftContext('2025-01-11'));

    expect(draft).toMatchObject({ startDate: '2025-01-11', targetDate: '2025-04-10' });
    expect(getDueDates(draft)).toEqual(['2025-02-11', '2025-03-11', '2025-04-10']);
  });

  it('makes a done checkpoint pending', () => {
    const goal = buildGoal({ checkpoints: [{ status: 'done' }] });

    const draft = copyGoalToDraft(buildNewDraft(), goal, buildDraftContext());

    expect(draft.checkpoints).toMatchObject([{ status: 'pending', completedAt: null }]);
  });
});
