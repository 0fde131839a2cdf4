import { goalTable, journalEntryTable, photoStampTable } from '../src/db/tables';
import type { Services } from '../src/device';
import { upsertGoal, type Goal } from '../src/goals';
import { normalizeSearchText } from '../src/text';

export interface DataSetEntry {
  id?: string;
  checkpointId: string;
  text: string;
  createdAt: string;
  collapsed?: boolean;
  photoCount?: number;
}

export interface DataSet {
  goals: Goal[];
  entries?: DataSetEntry[];
}

const INSERT_BATCH_SIZE = 500;

async function createPhotoBytes(photoIndex: number): Promise<Uint8Array> {
  return Uint8Array.of(0xff, 0xd8, 0xff, photoIndex, 0xff, 0xd9);
}

/** Replaces every goal and entry with `dataSet`. Photo files get their bytes from `createPhoto`. */
export function loadDataSet(
  { createId, database, fileStore }: Pick<Services, 'createId' | 'database' | 'fileStore'>,
  { goals, entries = [] }: DataSet,
  createPhoto = createPhotoBytes,
): Promise<void> {
  const entryRows = entries.map((entry) => ({
    id: createId(),
    collapsed: false,
    photoCount: 0,
    updatedAt: entry.createdAt,
    searchText: normalizeSearchText(entry.text),
    ...entry,
  }));

  return database.runTransaction(async (session) => {
    await session.delete(goalTable);
    for (const goal of goals) await upsertGoal(session, goal);
    for (let start = 0; start < entryRows.length; start += INSERT_BATCH_SIZE) {
      await session
        .insert(journalEntryTable)
        .values(entryRows.slice(start, start + INSERT_BATCH_SIZE));
    }

    let photoIndex = 0;
    for (const { id: entryId, photoCount } of entryRows) {
      for (let position = 0; position < photoCount; position += 1) {
        const localUri = `photos/${createId()}.jpg`;
        await fileStore.writeFile(localUri, await createPhoto(photoIndex));
        await session
          .insert(photoStampTable)
          .values({ id: createId(), entryId, localUri, position });
        photoIndex += 1;
      }
    }
  });
}
