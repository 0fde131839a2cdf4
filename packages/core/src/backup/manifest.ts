import { z } from 'zod';

import { timestampSchema } from '../dates';
import { goalSchema, type Goal } from '../goals';
import { journalEntrySchema, MAX_PHOTO_COUNT, photoStampSchema } from '../journal';
import { preferencesSchema } from '../settings';

export const APP_NAME = 'starwend';
export const FORMAT_VERSION = 1;
export const MANIFEST_NAME = 'backup.json';
export const MAX_MANIFEST_BYTE_COUNT = 64_000_000;
export const MAX_PHOTO_BYTE_COUNT = 32_000_000;

/** The manifest names no file: a photo's entry name follows from its validated UUID. */
export function getPhotoEntryName(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

const manifestPhotoSchema = photoStampSchema.pick({ id: true }).extend({
  /** `null` if the file was already missing from the phone. */
  file: z
    .object({ byteCount: z.number().int().nonnegative(), crc32: z.number().int().nonnegative() })
    .nullable(),
});

export const manifestEntrySchema = journalEntrySchema
  .extend({ photos: z.array(manifestPhotoSchema).max(MAX_PHOTO_COUNT) })
  .refine(({ text, photos }) => text !== '' || photos.length > 0, 'text and photos are both empty');

export const manifestGoalSchema = goalSchema
  .refine(
    ({ id, checkpoints }) => checkpoints.every(({ goalId }) => goalId === id),
    "goalId must be the id of the checkpoint's goal",
  )
  .refine(
    ({ checkpoints }) =>
      checkpoints.every(
        ({ status, completedAt }) => (status === 'done') === (completedAt !== null),
      ),
    'completedAt must be set exactly when status is "done"',
  )
  .refine(
    ({ checkpoints }) => new Set(checkpoints.map(({ index }) => index)).size === checkpoints.length,
    'index must be unique within a goal',
  );

// z.array would visit every item in one blocking call.
const unparsedArraySchema = z.custom<unknown[]>(Array.isArray, 'Expected array');

/** Leaves each goal and entry to its own schema. */
export const manifestEnvelopeSchema = z.object({
  app: z.literal(APP_NAME),
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  preferences: preferencesSchema,
  goals: unparsedArraySchema,
  entries: unparsedArraySchema,
});

export type ManifestPhoto = z.infer<typeof manifestPhotoSchema>;
export type ManifestEntry = z.infer<typeof manifestEntrySchema>;

/** The content of backup.json. */
export interface Manifest extends z.infer<typeof manifestEnvelopeSchema> {
  goals: Goal[];
  entries: ManifestEntry[];
}
