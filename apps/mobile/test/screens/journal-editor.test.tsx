import { listCheckpointEntries, listEntryDrafts } from '@starwend/core';
import { buildJournal, CHECKPOINT_ID, ENTRY_ID } from '@starwend/core/test/journal-fixture';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  addPhotos,
  chooseEntryOption,
  renderJournalSheet,
  renderNewEntryEditor,
  renderSavedEntryEditor,
  SHEET_URL,
} from '../support/journal';
import { tapNotification } from '../support/reminders';
import {
  advanceTime,
  enterText,
  flushUpdates,
  pressButton,
  renderApp,
  restartApp,
  setAppState,
} from '../support/render-app';

const EDITOR_URL = `/journal/editor?checkpointId=${CHECKPOINT_ID}`;

describe('saving an entry', () => {
  it('shows a new entry under its checkpoint', async () => {
    await renderNewEntryEditor();

    await enterText('Note', 'Frost on the path');
    await pressButton('Save entry');

    expect(screen.getByRole('heading', { name: 'Journal · 1' })).toBeOnTheScreen();
    expect(screen.getByText('Frost on the path')).toBeOnTheScreen();
  });

  it('replaces the note of an edited entry', async () => {
    await renderSavedEntryEditor({ text: 'Frost' });

    await enterText('Note', 'Sunshine');
    await pressButton('Save entry');

    expect(screen.getByText('Sunshine')).toBeOnTheScreen();
    expect(screen.queryByText('Frost')).not.toBeOnTheScreen();
  });

  it('asks for a note or a photo when the entry is empty', async () => {
    await renderNewEntryEditor();

    await pressButton('Save entry');

    expect(screen.getByRole('alert')).toHaveTextContent('Write a note or add a photo first.');
  });

  it('keeps a note above 5,000 characters whole and refuses to save it', async () => {
    await renderNewEntryEditor();

    await enterText('Note', 'a'.repeat(5001));
    await pressButton('Save entry');

    expect(screen.getByText('5,001 / 5,000')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Keep it to 5,000 characters or fewer.');
  });

  it('stores one entry after a double tap', async () => {
    const services = await renderNewEntryEditor();
    await enterText('Note', 'Frost');
    const saveButton = screen.getByRole('button', { name: 'Save entry' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await listCheckpointEntries(services, CHECKPOINT_ID)).toHaveLength(1);
  });

  it('shows an error and keeps the note when the write fails', async () => {
    const services = await renderNewEntryEditor();
    await enterText('Note', 'Frost');
    services.connection.setFailureCondition((sql) => sql.startsWith('insert'));

    await pressButton('Save entry');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save the entry/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Frost');
  });

  it('saves on a second try after a failed write', async () => {
    const services = await renderNewEntryEditor();
    await enterText('Note', 'Frost');
    services.connection.setFailureCondition((sql) => sql.startsWith('insert'));
    await pressButton('Save entry');
    services.connection.setFailureCondition(null);

    await pressButton('Save entry');

    expect(screen.getByRole('heading', { name: 'Journal · 1' })).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  it('is restored with its photo after the app is killed in the background', async () => {
    const services = await renderNewEntryEditor();
    await addPhotos(services, ['a.jpg']);
    await enterText('Note', 'Frost on the');
    await setAppState('background');

    await restartApp(services, EDITOR_URL);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Frost on the');
    expect(screen.getByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
    expect(services.fileStore.files.size).toBe(1);
  });

  it.each([
    ["the checkpoint's sheet", SHEET_URL],
    ['the Journal screen', '/journal'],
  ])('can be continued from %s after a restart', async (_description, url) => {
    const services = await renderSavedEntryEditor({ text: 'Frost' });
    await enterText('Note', 'Frost and fog');
    await restartApp(services, url);

    await pressButton('Continue your draft');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Frost and fog');
  });

  it('is not recreated by a text change that follows Save', async () => {
    const services = await renderNewEntryEditor();
    await enterText('Note', 'Frots');

    fireEvent.press(screen.getByRole('button', { name: 'Save entry' }));
    await act(() => listEntryDrafts(services));
    fireEvent.changeText(screen.getByLabelText('Note'), 'Frost');
    await flushUpdates();

    expect(await listEntryDrafts(services)).toEqual([]);
  });

  it('shows a warning when it cannot be stored', async () => {
    const services = await renderNewEntryEditor();
    services.connection.setFailureCondition((sql) => sql.startsWith('insert'));

    await enterText('Note', 'Frost');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't keep a draft/);
  });
});

describe('closing the editor', () => {
  it('keeps the input when the user chooses to keep editing', async () => {
    await renderNewEntryEditor();
    await enterText('Note', 'Frost');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Frost');
  });

  it('starts empty again after a discard', async () => {
    await renderNewEntryEditor();
    await enterText('Note', 'Frost');

    await pressButton('Close');
    await pressButton('Discard');
    await pressButton('Add a note or photos');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('leaves the stored note unchanged when the entry has not loaded yet', async () => {
    const services = await renderJournalSheet([{ text: 'Frost' }]);
    const { executeStatement } = services.connection;
    jest
      .spyOn(services.connection, 'executeStatement')
      .mockImplementationOnce(async (...statement) => {
        await new Promise((resolve) => setTimeout(resolve, 10_000));
        return executeStatement(...statement);
      });
    await chooseEntryOption('Edit entry');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await pressButton('Back');
    await advanceTime(10_000);

    expect(await listCheckpointEntries(services, CHECKPOINT_ID)).toMatchObject([{ text: 'Frost' }]);
  });

  it('closes without a second question when an edited entry is deleted', async () => {
    await renderSavedEntryEditor({ text: 'Frost' });
    await enterText('Note', 'Frost and fog');

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: 'Add a note or photos' })).toBeOnTheScreen();
  });
});

describe('an editor that a tapped reminder has covered', () => {
  it('is empty after its draft was saved in a second editor', async () => {
    const services = await renderNewEntryEditor();
    await enterText('Note', 'Frost');
    await tapNotification(services, CHECKPOINT_ID);

    await pressButton('Add a note or photos');
    await pressButton('Save entry');
    await pressButton('Dismiss');
    await pressButton('Back');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('keeps its note after another entry was deleted', async () => {
    const services = await renderJournalSheet([{ text: 'Sunshine' }]);
    await pressButton('Add entry');
    await enterText('Note', 'Frost');
    await tapNotification(services, CHECKPOINT_ID);

    await chooseEntryOption('Delete entry');
    await pressButton('Delete');
    await pressButton('Dismiss');
    await pressButton('Back');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Frost');
  });
});

describe('a link to the editor', () => {
  it('shows a not-found state for a deleted entry', async () => {
    await renderApp({ url: `${EDITOR_URL}&entryId=${ENTRY_ID}`, ...buildJournal() });

    expect(screen.getByRole('heading', { name: "This entry isn't here" })).toBeOnTheScreen();
  });

  it('shows a not-found state without a checkpoint', async () => {
    await renderApp({ url: '/journal/editor' });

    expect(screen.getByRole('heading', { name: "This checkpoint isn't here" })).toBeOnTheScreen();
  });

  it('offers no input for an archived goal', async () => {
    await renderApp({ url: EDITOR_URL, ...buildJournal([], { status: 'archived' }) });

    expect(screen.getByRole('heading', { name: 'This goal is archived' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen();
  });
});
