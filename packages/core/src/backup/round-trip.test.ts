import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  createServicesWithData,
  exportArchive,
  importArchive,
  readUserData,
} from '../../test/backup-archives';
import { buildGoal } from '../../test/goal-builders';
import { addDays } from '../dates';
import { CHECKPOINT_SOURCES, GOAL_COLORS, GOAL_STATUSES, RHYTHM_UNITS } from '../goals';

const ZIP_SIGNATURES = ['504b0304', '504b0102', '504b0506', '504b0606', '504b0607', '504b0708'];

function createTextArbitrary(maxLength) {
  // SQLite ends a text value at a NUL, which no keyboard produces.
  return fc
    .string({ unit: 'binary', minLength: 1, maxLength, size: 'max' })
    .filter((text) => text.trim() !== '' && !text.includes('\0'))
    .map((text) => text.trim());
}

const timestampArbitrary = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2090-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const entryArbitrary = fc
  .record({
    text: fc.oneof(fc.constant(''), createTextArbitrary(300)),
    createdAt: timestampArbitrary,
    collapsed: fc.boolean(),
    photoCount: fc.integer({ min: 0, max: 3 }),
  })
  .filter(({ text, photoCount }) => text !== '' || photoCount > 0);

const goalArbitrary = fc
  .tuple(timestampArbitrary, fc.integer({ min: 1, max: 1000 }))
  .chain(([createdAt, spanDays]) => {
    const startDate = createdAt.slice(0, 10);
    const checkpointArbitrary = fc.record({
      title: createTextArbitrary(80),
      dueDate: fc.nat(spanDays).map((dayCount) => addDays(startDate, dayCount)),
      completedAt: fc.option(timestampArbitrary, { freq: 2 }),
      source: fc.constantFrom(...CHECKPOINT_SOURCES),
    });
    return fc.record({
      title: createTextArbitrary(80),
      destination: fc.oneof(fc.constant(''), createTextArbitrary(500)),
      startDate: fc.constant(startDate),
      targetDate: fc.constant(addDays(startDate, spanDays)),
      rhythmUnit: fc.constantFrom(...RHYTHM_UNITS),
      rhythmInterval: fc.integer({ min: 1, max: 4 }),
      color: fc.constantFrom(...GOAL_COLORS),
      status: fc.constantFrom(...GOAL_STATUSES),
      remindersEnabled: fc.boolean(),
      createdAt: fc.constant(createdAt),
      updatedAt: timestampArbitrary,
      checkpoints: fc.array(checkpointArbitrary, { minLength: 1, maxLength: 60 }),
    });
  });

const dataSetArbitrary = fc
  .tuple(
    fc.array(goalArbitrary, { minLength: 1, maxLength: 4 }),
    fc.array(fc.tuple(entryArbitrary, fc.nat())),
  )
  .map(([goalFields, entryFields]) => {
    const goals = goalFields.map((fields, sortOrder) => buildGoal({ ...fields, sortOrder }));
    const checkpoints = goals.flatMap((goal) => goal.checkpoints);
    const entries = entryFields.map(([entry, index]) => ({
      ...entry,
      checkpointId: checkpoints[index % checkpoints.length].id,
    }));
    return { goals, entries };
  });

const signatureArbitrary = fc.constantFrom(...ZIP_SIGNATURES).map((hex) => Buffer.from(hex, 'hex'));
const photoArbitrary = fc
  .array(fc.oneof(fc.uint8Array({ maxLength: 200, size: 'max' }), signatureArbitrary))
  .map((parts) => new Uint8Array(Buffer.concat(parts)));

it('restores arbitrary data with identical photo bytes', { timeout: 60_000 }, async () => {
  const property = fc.asyncProperty(
    dataSetArbitrary,
    fc.array(photoArbitrary, { minLength: 1 }),
    async (dataSet, photos) => {
      const source = await createServicesWithData(
        dataSet,
        async (index) => photos[index % photos.length],
      );
      const target = await createServicesWithData();

      await importArchive(target, await exportArchive(source));

      expect(await readUserData(target)).toEqual(await readUserData(source));
    },
  );

  await fc.assert(property, { seed: 20250101, numRuns: 60 });
});
