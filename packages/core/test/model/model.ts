import { strFromU8 } from 'fflate';

import type { FaultyServices } from './faulty-services';
import { loadSettings, type Checkpoint, type Goal, type Settings } from '../../src';
import { selectAllRows } from '../../src/backup/storage';
import { journalDraftTable, reminderTable } from '../../src/db/tables';

export type StoredState = Awaited<ReturnType<typeof readStoredState>>;

export type ModelGoal = ReturnType<typeof toModelGoal>;
export type ModelCheckpoint = ReturnType<typeof toModelCheckpoint>;

/** Photos are held by content, because a restore gives them new paths. */
export interface ModelContent {
  text: string;
  photos: string[];
}

/** What the user expects to be stored. Derived fields are left to the invariants. */
export interface Model {
  /** In the user's order. */
  goals: ModelGoal[];
  checkpoints: ModelCheckpoint[];
  entries: (ModelContent & { id: string; checkpointId: string; collapsed: boolean })[];
  drafts: (ModelContent & { id: string })[];
  settings: Omit<Settings, 'lastBackupAt'>;
}

export async function readStoredState(services: FaultyServices) {
  const settings = await loadSettings(services);
  return services.database.runQuery(async (session) => ({
    ...(await selectAllRows(session)),
    drafts: await session.select().from(journalDraftTable),
    reminders: await session.select().from(reminderTable),
    settings,
  }));
}

export function readPhotos({ fileStore }: FaultyServices, paths: string[]): string[] {
  return paths.map((path) => {
    const bytes = fileStore.files.get(path);
    if (!bytes) throw new Error(`A row or a draft references the missing file ${path}`);
    return strFromU8(bytes);
  });
}

function toModelGoal({ id, title, startDate, targetDate, remindersEnabled, status }: Goal) {
  return { id, title, startDate, targetDate, remindersEnabled, isArchived: status === 'archived' };
}

export function toModelCheckpoint({ id, goalId, title, dueDate, completedAt }: Checkpoint) {
  return { id, goalId, title, dueDate, completedAt };
}

function sortById<Item extends { id: string }>(items: Item[]): Item[] {
  return items.sort((left, right) => (left.id < right.id ? -1 : 1));
}

/** Drops each item whose parent is gone, and sorts the lists whose order has no meaning. */
export function normalizeModel(model: Model): Model {
  const hasId = (items: { id: string }[], id: string) => items.some((item) => item.id === id);
  const checkpoints = model.checkpoints.filter(({ goalId }) => hasId(model.goals, goalId));
  const entries = model.entries.filter(({ checkpointId }) => hasId(checkpoints, checkpointId));
  const drafts = model.drafts.filter(({ id }) => hasId(checkpoints, id) || hasId(entries, id));

  return {
    ...model,
    checkpoints: sortById(checkpoints),
    entries: sortById(entries),
    drafts: sortById(drafts),
  };
}

export function toModel(services: FaultyServices, state: StoredState): Model {
  const { lastBackupAt, ...settings } = state.settings;
  const getPhotoPaths = (entryId: string) =>
    state.photos.filter((photo) => photo.entryId === entryId).map(({ localUri }) => localUri);

  return normalizeModel({
    goals: state.goals.map(toModelGoal),
    checkpoints: state.goals.flatMap(({ checkpoints }) => checkpoints.map(toModelCheckpoint)),
    entries: state.entries.map(({ id, checkpointId, text, collapsed }) => {
      return { id, checkpointId, text, collapsed, photos: readPhotos(services, getPhotoPaths(id)) };
    }),
    drafts: state.drafts.map(({ id, text, photoPaths }) => {
      return { id, text, photos: readPhotos(services, photoPaths) };
    }),
    settings,
  });
}
