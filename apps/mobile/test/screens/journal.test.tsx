import { buildJournal } from '@starwend/core/test/journal-fixture';
import { fireEvent, screen } from '@testing-library/react-native';

import { chooseEntryOption, renderJournalSheet, SHEET_URL } from '../support/journal';
import { enterText, flushUpdates, pressButton, renderApp, restartApp } from '../support/render-app';

const SEARCH_LABEL = 'Search notes and titles';

function renderJournalScreen(entries, goalOverrides) {
  return renderApp({ url: '/journal', ...buildJournal(entries, goalOverrides) });
}

function getEntryToggle() {
  return screen.getByRole('button', { name: /^Entry of/ });
}

function getEntryCards() {
  return screen.queryAllByRole('button', { name: /^Run 5 km, Run a half marathon,/ });
}

/** Each row measures 60 points under Jest. */
async function scrollToRow(rowIndex) {
  fireEvent.scroll(screen.getByLabelText('Journal entries'), {
    nativeEvent: { contentOffset: { x: 0, y: rowIndex * 60 } },
  });
  await flushUpdates();
}

async function restartWithFailingEntryReads(services, url) {
  services.connection.setFailureCondition((sql) => sql.includes('from "journal_entries"'));
  await restartApp(services, url);
  services.connection.setFailureCondition(null);
}

describe("a checkpoint's entries", () => {
  it('hide their photos when collapsed', async () => {
    await renderJournalSheet([{ photoCount: 1 }]);

    await pressButton(/^Entry of/);

    expect(screen.queryByRole('button', { name: /^Open photo/ })).not.toBeOnTheScreen();
  });

  it('stay collapsed after a restart', async () => {
    const services = await renderJournalSheet([{}]);
    await pressButton(/^Entry of/);

    await restartApp(services, SHEET_URL);

    expect(getEntryToggle()).toBeCollapsed();
  });

  it('expand again when collapsing cannot be stored', async () => {
    const services = await renderJournalSheet([{}]);
    services.connection.setFailureCondition((sql) => sql.startsWith('update'));

    await pressButton(/^Entry of/);

    expect(getEntryToggle()).toBeExpanded();
  });

  it('show the photo count when collapsed without a note', async () => {
    await renderJournalSheet([{ text: '', photoCount: 2, collapsed: true }]);

    expect(getEntryToggle()).toHaveTextContent(/2 photos/);
  });

  it('gain an entry through Add entry', async () => {
    await renderJournalSheet([{}]);

    await pressButton('Add entry');
    await enterText('Note', 'Frost');
    await pressButton('Save entry');

    expect(screen.getByRole('heading', { name: 'Journal · 2' })).toBeOnTheScreen();
  });

  it('name what a deletion removes before it happens', async () => {
    await renderJournalSheet([{ photoCount: 2 }]);

    await chooseEntryOption('Delete entry');

    expect(screen.getByText(/Its note and 2 photos will be deleted/)).toBeOnTheScreen();
  });

  it('lose their files when deleted', async () => {
    const services = await renderJournalSheet([{ photoCount: 2 }]);

    await chooseEntryOption('Delete entry');
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: 'Add a note or photos' })).toBeOnTheScreen();
    expect(services.fileStore.files.size).toBe(0);
  });

  it('are read-only in an archived goal', async () => {
    await renderJournalSheet([{ text: 'Frost' }], { status: 'archived' });

    expect(screen.getByText('Frost')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Add entry|Options for entry)/ })).toBeNull();
  });

  it('load on a retry after a failed read', async () => {
    const services = await renderJournalSheet([{ text: 'Frost' }]);
    await restartWithFailingEntryReads(services, SHEET_URL);

    await pressButton("Couldn't load the journal");

    expect(screen.getByText('Frost')).toBeOnTheScreen();
  });
});

describe('the Journal screen', () => {
  it('says how to add the first entry', async () => {
    await renderApp();

    await pressButton('Journal');

    expect(screen.getByRole('heading', { name: 'Your story starts here' })).toBeOnTheScreen();
  });

  it('groups entries by month, newest first', async () => {
    await renderJournalScreen([
      { text: 'Note A', createdAt: '2024-11-05T10:00:00.000Z' },
      { text: 'Note B', createdAt: '2024-12-01T10:00:00.000Z' },
      { text: 'Note C', createdAt: '2024-12-24T10:00:00.000Z' },
    ]);

    const texts = screen.getAllByText(/^Note|2024$/).map(({ props }) => props.children);

    expect(texts).toEqual(['December 2024', 'Note C', 'Note B', 'November 2024', 'Note A']);
  });

  it("opens an entry's checkpoint", async () => {
    await renderJournalScreen([{}]);

    await pressButton(/^Run 5 km, Run a half marathon,/);

    expect(screen.getByRole('heading', { name: 'Journal · 1' })).toBeOnTheScreen();
  });

  it('shows an edit after it is saved', async () => {
    await renderJournalScreen([{ text: 'Frost' }]);

    await chooseEntryOption('Edit entry');
    await enterText('Note', 'Sunshine');
    await pressButton('Save entry');

    expect(screen.getByText('Sunshine')).toBeOnTheScreen();
  });

  it('offers no options for an entry of an archived goal', async () => {
    await renderJournalScreen([{}], { status: 'archived' });

    expect(getEntryCards()).toHaveLength(1);
    expect(screen.queryByRole('button', { name: /^Options for entry/ })).not.toBeOnTheScreen();
  });

  it('shows only the entries that match a search', async () => {
    await renderJournalScreen([{ text: 'Coffee at the Café' }, { text: 'Frost' }]);

    await enterText(SEARCH_LABEL, 'cafe');

    expect(getEntryCards()).toHaveLength(1);
    expect(screen.getByText('Café')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderJournalScreen([{ text: 'Frost' }]);

    await enterText(SEARCH_LABEL, '%');

    expect(screen.getByRole('heading', { name: 'No entries match' })).toBeOnTheScreen();
  });

  it('shows every entry again when the search is cleared', async () => {
    await renderJournalScreen([{}, {}]);
    await enterText(SEARCH_LABEL, 'volcano');

    await pressButton('Clear search');

    expect(getEntryCards()).toHaveLength(2);
  });

  it('renders only the first rows of 5,000 entries', async () => {
    await renderJournalScreen(Array(5000).fill({}));

    expect(screen.getByText('Note 1')).toBeOnTheScreen();
    expect(getEntryCards().length).toBeLessThan(30);
  });

  it('loads older entries near the end of the list', async () => {
    await renderJournalScreen(Array(100).fill({}));

    await scrollToRow(68);
    await scrollToRow(88);

    expect(screen.getByText('Note 100')).toBeOnTheScreen();
  });

  it('offers a retry when older entries cannot be read', async () => {
    const services = await renderJournalScreen(Array(100).fill({}));
    services.connection.setFailureCondition((sql) => sql.startsWith('select'));

    await scrollToRow(68);

    expect(screen.getByRole('button', { name: "Couldn't load older entries" })).toBeOnTheScreen();
  });

  it('loads on a retry after a failed read', async () => {
    const services = await renderJournalScreen([{ text: 'Frost' }]);
    await restartWithFailingEntryReads(services, '/journal');

    await pressButton('Try again');

    expect(screen.getByText('Frost')).toBeOnTheScreen();
  });
});
