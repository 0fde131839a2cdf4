import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createEditDraft } from './creation';
import { hasDraftChanges } from './draft';
import {
  addDraftCheckpoint,
  removeDraftCheckpoint,
  renameDraftCheckpoint,
  setDraftCheckpointDate,
  setDraftDates,
} from './edits';
import {
  buildDraftContext,
  buildNewDraft,
  getDueDates,
  getTitles,
} from '../../test/draft-builders';
import { buildGoal } from '../../test/goal-builders';
import { addDays } from '../dates';

const TODAY = '2025-01-01';
const draft = createEditDraft(
  buildGoal({
    checkpoints: [
      { title: 'A', dueDate: '2025-02-01', status: 'done' },
      { title: 'B', dueDate: '2025-03-01' },
      { title: 'C', dueDate: '2025-03-31' },
    ],
  }),
);
const [doneCheckpoint, pendingCheckpoint] = draft.checkpoints;

describe('setDraftDates', () => {
  it.each([
    ['is not after the start', '2025-01-01'],
    ['is more than 1,000 days after the start', '2027-09-29'],
    ['excludes a done checkpoint', '2025-01-31'],
  ])('does not re-date for a target that %s', (_description, targetDate) => {
    expect(setDraftDates(draft, { targetDate }, TODAY).checkpoints).toEqual(draft.checkpoints);
  });

  it('restores the draft when any sequence of moves ends on the original dates', () => {
    const dateArbitrary = fc
      .integer({ min: -200, max: 1100 })
      .map((dayCount) => addDays(TODAY, dayCount));
    const changeArbitrary = fc.oneof(
      fc.record({ startDate: dateArbitrary }),
      fc.record({ targetDate: dateArbitrary }),
    );

    fc.assert(
      fc.property(fc.array(changeArbitrary), dateArbitrary, (changes, today) => {
        const result = [...changes, draft.validRange].reduce(
          (current, change) => setDraftDates(current, change, today),
          draft,
        );

        expect(result).toEqual(draft);
      }),
      { seed: 20250101, numRuns: 300 },
    );
  });

  it('re-dates from the dates after the last edit of the list', () => {
    const longerDraft = setDraftDates(draft, { targetDate: '2025-04-11' }, TODAY);
    const editedDraft = setDraftCheckpointDate(longerDraft, pendingCheckpoint.id, '2025-02-20');

    const result = setDraftDates(editedDraft, { targetDate: '2025-03-22' }, TODAY);

    expect(getDueDates(result)).toEqual(['2025-02-01', '2025-02-10', '2025-03-22']);
  });
});

describe('addDraftCheckpoint', () => {
  it('follows the rhythm', () => {
    const context = buildDraftContext();

    const result = addDraftCheckpoint(addDraftCheckpoint(buildNewDraft(), context), context);

    expect(getDueDates(result)).toEqual(['2025-01-15', '2025-01-29']);
  });

  it('comes last, on the target date, when the rhythm has no later date', () => {
    const result = addDraftCheckpoint(draft, buildDraftContext());

    expect(result.checkpoints.at(-1)).toMatchObject({ title: '', dueDate: '2025-03-31' });
  });
});

describe('setDraftCheckpointDate', () => {
  it('moves the checkpoint to its position by date', () => {
    expect(getTitles(setDraftCheckpointDate(draft, pendingCheckpoint.id, '2025-01-10'))).toEqual([
      'B',
      'A',
      'C',
    ]);
  });

  it('does not re-date a done checkpoint', () => {
    expect(setDraftCheckpointDate(draft, doneCheckpoint.id, '2025-01-10')).toBe(draft);
  });
});

describe('removeDraftCheckpoint', () => {
  it('does not remove a done checkpoint', () => {
    expect(removeDraftCheckpoint(draft, doneCheckpoint.id)).toBe(draft);
  });
});

describe('hasDraftChanges', () => {
  it.each([
    ['a new color', { ...draft, color: 'pink' }],
    ['a renamed checkpoint', renameDraftCheckpoint(draft, doneCheckpoint.id, 'Z')],
    ['a re-dated checkpoint', setDraftCheckpointDate(draft, pendingCheckpoint.id, '2025-03-02')],
    ['a removed checkpoint', removeDraftCheckpoint(draft, draft.checkpoints[2].id)],
  ])('detects %s', (_description, changedDraft) => {
    expect(hasDraftChanges(changedDraft, draft)).toBe(true);
  });

  it('ignores a change that was reversed', () => {
    const renamedDraft = renameDraftCheckpoint(draft, doneCheckpoint.id, 'Z');

    expect(
      hasDraftChanges(renameDraftCheckpoint(renamedDraft, doneCheckpoint.id, 'A'), draft),
    ).toBe(false);
  });
});
