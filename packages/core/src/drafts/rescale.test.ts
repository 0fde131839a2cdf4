import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { rescaleCheckpoints, rescaleDate } from './rescale';
import { rangeArbitrary } from '../../test/draft-builders';
import { addDays, countDaysBetween, isDateInRange } from '../dates';
import { getCheckpointState } from '../goals';

fc.configureGlobal({ seed: 20250101, numRuns: 500 });

const JANUARY = { startDate: '2025-01-01', targetDate: '2025-01-31' };

function rescalePendingDates(dueDates, changes, today) {
  const checkpoints = dueDates.map((dueDate) => ({ dueDate, status: 'pending' }));
  return rescaleCheckpoints(checkpoints, JANUARY, { ...JANUARY, ...changes }, today).map(
    ({ dueDate }) => dueDate,
  );
}

function createDateArbitrary({ startDate, targetDate }) {
  return fc
    .nat(countDaysBetween(startDate, targetDate))
    .map((dayCount) => addDays(startDate, dayCount));
}

const editArbitrary = rangeArbitrary.chain((previousRange) =>
  fc.record({
    previousRange: fc.constant(previousRange),
    nextRange: fc.oneof(
      rangeArbitrary,
      fc.integer({ min: 1, max: 1000 }).map((spanDays) => ({
        ...previousRange,
        targetDate: addDays(previousRange.startDate, spanDays),
      })),
    ),
    today: createDateArbitrary(previousRange),
    checkpoints: fc
      .array(
        fc.record({
          dueDate: createDateArbitrary(previousRange),
          status: fc.constantFrom('pending', 'done'),
        }),
        { minLength: 1, maxLength: 60 },
      )
      .map((items) => items.sort((left, right) => left.dueDate.localeCompare(right.dueDate))),
  }),
);

function assertForEveryEdit(assertResult) {
  fc.assert(
    fc.property(editArbitrary, (edit) => {
      assertResult(
        rescaleCheckpoints(edit.checkpoints, edit.previousRange, edit.nextRange, edit.today),
        edit,
      );
    }),
  );
}

const isDone = ({ status }) => status === 'done';
const getPendingDates = (checkpoints) =>
  checkpoints.filter((checkpoint) => !isDone(checkpoint)).map(({ dueDate }) => dueDate);

describe('rescaleDate', () => {
  it('rounds half a day up', () => {
    expect(rescaleDate('2025-01-02', JANUARY, { ...JANUARY, targetDate: '2025-01-16' })).toBe(
      '2025-01-02',
    );
  });
});

describe('rescaleCheckpoints', () => {
  it('doubles each offset when the span doubles', () => {
    const dates = rescalePendingDates(
      ['2025-01-11', '2025-01-31'],
      { targetDate: '2025-03-02' },
      '2025-01-01',
    );

    expect(dates).toEqual(['2025-01-21', '2025-03-02']);
  });

  it('scales from today if a closer target would make a checkpoint overdue', () => {
    const dates = rescalePendingDates(
      ['2025-01-07', '2025-01-15', '2025-01-31'],
      { targetDate: '2025-01-16' },
      '2025-01-11',
    );

    expect(dates).toEqual(['2025-01-07', '2025-01-12', '2025-01-16']);
  });

  it('scales from the start date if the target moves to today', () => {
    const dates = rescalePendingDates(['2025-01-21'], { targetDate: '2025-01-16' }, '2025-01-16');

    expect(dates).toEqual(['2025-01-11']);
  });

  it('scales from the start date if the start date moves', () => {
    const dates = rescalePendingDates(['2025-01-16'], { startDate: '2024-12-02' }, '2025-01-11');

    expect(dates).toEqual(['2025-01-01']);
  });

  it('never changes a done checkpoint', () => {
    assertForEveryEdit((result, { checkpoints }) => {
      expect(result.filter(isDone)).toEqual(checkpoints.filter(isDone));
    });
  });

  it('always puts pending checkpoints within the next range', () => {
    assertForEveryEdit((result, { nextRange }) => {
      expect(getPendingDates(result).filter((date) => !isDateInRange(date, nextRange))).toEqual([]);
    });
  });

  it('always keeps pending checkpoints in order', () => {
    assertForEveryEdit((result) => {
      expect(getPendingDates(result)).toEqual(getPendingDates(result).sort());
    });
  });

  it('never makes a checkpoint overdue when only a future target moves', () => {
    assertForEveryEdit((result, { checkpoints, previousRange, nextRange, today }) => {
      fc.pre(nextRange.startDate === previousRange.startDate && nextRange.targetDate > today);
      const isOverdue = (checkpoint) => getCheckpointState(checkpoint, today) === 'overdue';

      expect(
        result.filter(
          (checkpoint, index) => isOverdue(checkpoint) && !isOverdue(checkpoints[index]),
        ),
      ).toEqual([]);
    });
  });

  it('never changes anything for an unchanged range', () => {
    fc.assert(
      fc.property(editArbitrary, ({ checkpoints, previousRange, today }) => {
        expect(rescaleCheckpoints(checkpoints, previousRange, previousRange, today)).toEqual(
          checkpoints,
        );
      }),
    );
  });
});
