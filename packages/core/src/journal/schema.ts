import { z } from 'zod';

import { timestampSchema } from '../dates';
import { createTextSchema } from '../text';

export const MAX_ENTRY_LENGTH = 5000;
export const MAX_PHOTO_COUNT = 3;
export const PHOTO_DIRECTORY = 'photos';

/** Returns a path relative to the documents directory. `id` is a UUID. */
export function createPhotoPath(id: string): string {
  return `${PHOTO_DIRECTORY}/${id}.jpg`;
}

const photoPathSchema = z.string().regex(/^photos\/[\da-f-]{36}\.jpg$/);

const entryTextSchema = createTextSchema(MAX_ENTRY_LENGTH);

export const journalEntrySchema = z.object({
  id: z.string().uuid(),
  checkpointId: z.string().uuid(),
  text: entryTextSchema,
  collapsed: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const photoStampSchema = z.object({
  id: z.string().uuid(),
  entryId: z.string().uuid(),
  localUri: photoPathSchema,
  position: z.number().int().nonnegative().lt(MAX_PHOTO_COUNT),
});

/** What the editor changes in an entry. */
export const entryContentSchema = z
  .object({
    text: entryTextSchema,
    photoPaths: z.array(photoPathSchema).max(MAX_PHOTO_COUNT),
  })
  .refine(({ text, photoPaths }) => text !== '' || photoPaths.length > 0, {
    message: 'Write a note or add a photo first.',
  });

export type JournalEntry = z.infer<typeof journalEntrySchema>;
export type PhotoStamp = z.infer<typeof photoStampSchema>;
export type EntryContent = z.infer<typeof entryContentSchema>;
export type EntryWithPhotos = JournalEntry & EntryContent;

/** Identifies what an editor edits. `entryId` is `null` for a new entry. */
export interface EntryTarget {
  checkpointId: string;
  entryId: string | null;
}

/** Returns the message for content that cannot be saved, or `undefined` for valid content. */
export function getEntryContentError(content: EntryContent): string | undefined {
  return entryContentSchema.safeParse(content).error?.issues[0]?.message;
}

export function isSameEntryContent(left: EntryContent, right: EntryContent): boolean {
  return (
    left.text.trim() === right.text.trim() && left.photoPaths.join() === right.photoPaths.join()
  );
}

export function isPhotoPath(path: string): boolean {
  return photoPathSchema.safeParse(path).success;
}
