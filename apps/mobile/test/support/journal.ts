import type { DataSetEntry } from '@starwend/core/test/data-set';
import type { GoalOverrides } from '@starwend/core/test/goal-builders';
import { buildJournal, CHECKPOINT_ID, GOAL_ID } from '@starwend/core/test/journal-fixture';

import { pressButton, renderApp } from './render-app';
import type { TestServices } from './test-services';

export const SHEET_URL = `/goals/${GOAL_ID}?checkpointId=${CHECKPOINT_ID}`;

/** Opens the sheet of a checkpoint that has `entries`. */
export function renderJournalSheet(
  entries?: Partial<DataSetEntry>[],
  goalOverrides?: GoalOverrides,
): Promise<TestServices> {
  return renderApp({ url: SHEET_URL, ...buildJournal(entries, goalOverrides) });
}

export async function renderNewEntryEditor(): Promise<TestServices> {
  const services = await renderJournalSheet();
  await pressButton('Add a note or photos');
  return services;
}

export async function renderSavedEntryEditor(entry: Partial<DataSetEntry>): Promise<TestServices> {
  const services = await renderJournalSheet([entry]);
  await chooseEntryOption('Edit entry');
  return services;
}

export async function chooseEntryOption(name: 'Edit entry' | 'Delete entry'): Promise<void> {
  await pressButton(/^Options for entry/);
  await pressButton(name);
}

export async function addPhotos(services: TestServices, uris: string[]): Promise<void> {
  services.photoPicker.selectedUris = uris;
  await pressButton('Add photo');
}
