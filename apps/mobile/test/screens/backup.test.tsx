import { buildJournalDataSet } from '@starwend/core/test/backup-archives';
import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { flushUpdates, pressButton, renderApp } from '../support/render-app';
import { suspendNextCall } from '../support/suspend-call';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

function renderBackupScreen(options) {
  return renderApp({ url: '/settings/backup', ...buildJournalDataSet(), ...options });
}

describe('the backup screen', () => {
  it('says that no backup has been made', async () => {
    await renderBackupScreen();

    expect(screen.getByRole('heading', { name: 'No backup yet' })).toBeOnTheScreen();
  });

  it('says how old the last backup is', async () => {
    await renderBackupScreen({ settings: { lastBackupAt: '2024-12-25T09:00:00.000Z' } });

    expect(screen.getByRole('heading', { name: 'Backed up 7 days ago' })).toBeOnTheScreen();
  });

  it('suggests a new backup when the last is over 30 days old', async () => {
    await renderBackupScreen({ settings: { lastBackupAt: '2024-12-01T09:00:00.000Z' } });

    expect(screen.getByText(/^A new backup would add/)).toBeOnTheScreen();
  });

  it('offers only a restore on a phone without goals', async () => {
    await renderApp({ url: '/settings/backup' });

    expect(screen.getByRole('button', { name: 'Choose a backup' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back up now' })).not.toBeOnTheScreen();
  });

  it('counts what a backup would hold', async () => {
    await renderBackupScreen();

    expect(screen.getAllByLabelText(/^(1 goal|2 entries|3 photos)$/)).toHaveLength(3);
  });
});

describe('backing up', () => {
  it('saves a zip named after today', async () => {
    const { externalFiles } = await renderBackupScreen();

    await pressButton('Back up now');

    expect([...externalFiles.savedArchives.keys()]).toEqual(['starwend-2025-01-01.zip']);
  });

  it('shows the date in Settings afterwards', async () => {
    await renderBackupScreen({ url: '/settings' });
    await pressButton(/^Back up and restore/);

    await pressButton('Back up now');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Back up and restore, Jan 1' })).toBeOnTheScreen();
  });

  it('records no backup when the user picks no directory', async () => {
    const { externalFiles } = await renderBackupScreen();
    externalFiles.isDirectorySelected = false;

    await pressButton('Back up now');

    expect(screen.getByRole('heading', { name: 'No backup yet' })).toBeOnTheScreen();
  });

  it('opens one picker on a double tap', async () => {
    const { externalFiles } = await renderBackupScreen();
    jest.spyOn(externalFiles, 'createArchive');
    const button = screen.getByRole('button', { name: 'Back up now' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(externalFiles.createArchive).toHaveBeenCalledTimes(1);
  });

  it('shows which photo it is saving', async () => {
    const { fileStore } = await renderBackupScreen();
    suspendNextCall(fileStore, 'readFile');

    await pressButton('Back up now');

    expect(screen.getByRole('progressbar', { name: 'Photo 1 of 3' })).toBeOnTheScreen();
  });

  it('keeps the screen awake', async () => {
    const { fileStore } = await renderBackupScreen();
    suspendNextCall(fileStore, 'readFile');
    useKeepAwake.mockClear();

    await pressButton('Back up now');

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('returns to the screen without a backup when cancelled', async () => {
    const { fileStore } = await renderBackupScreen();
    const resumeCall = suspendNextCall(fileStore, 'readFile');
    await pressButton('Back up now');

    await pressButton('Cancel');
    await resumeCall();

    expect(screen.getByRole('heading', { name: 'No backup yet' })).toBeOnTheScreen();
  });

  it('says how many photos were missing from the phone', async () => {
    const { fileStore } = await renderBackupScreen();
    fileStore.files.clear();

    await pressButton('Back up now');

    expect(screen.getByText(/3 photos couldn't be found/)).toBeOnTheScreen();
  });

  it('explains a full disk', async () => {
    const { externalFiles, fileStore } = await renderBackupScreen();
    externalFiles.failingStep = 'appendBytes';
    fileStore.freeByteCount = 0;

    await pressButton('Back up now');

    expect(screen.getByRole('heading', { name: 'Not enough free space' })).toBeOnTheScreen();
  });

  it('succeeds on a retry after a failed save', async () => {
    const { externalFiles } = await renderBackupScreen();
    externalFiles.failingStep = 'commit';
    await pressButton('Back up now');
    externalFiles.failingStep = null;

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Backed up today' })).toBeOnTheScreen();
  });
});

describe('adding a goal to the calendar', () => {
  async function openGoalMenu() {
    const dataSet = buildJournalDataSet();
    const services = await renderApp({ url: `/goals/${dataSet.goals[0].id}`, ...dataSet });
    await pressButton('Goal options');
    return services;
  }

  it('shares a file without journal text', async () => {
    const { externalFiles } = await openGoalMenu();

    await pressButton('Add to calendar');

    expect(externalFiles.sharedCalendarFiles.get('Run a half marathon.ics')).not.toMatch(
      'New shoes',
    );
  });

  it('shows an error when the file cannot be shared', async () => {
    const { externalFiles } = await openGoalMenu();
    jest.spyOn(externalFiles, 'shareCalendarFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Add to calendar');

    expect(screen.getByText(/^Couldn't create the calendar file/)).toBeOnTheScreen();
  });
});
