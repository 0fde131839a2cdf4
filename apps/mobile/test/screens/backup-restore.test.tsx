import { listGoals, updateSettings } from '@starwend/core';
import {
  buildJournalDataSet,
  createServicesWithData,
  editArchive,
  editManifest,
  exportArchive,
} from '@starwend/core/test/backup-archives';
import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/render-app';
import { suspendNextCall } from '../support/suspend-call';

let archive;

beforeAll(async () => {
  const source = await createServicesWithData();
  await updateSettings(source, { soundOn: false });
  archive = await exportArchive(source);
});

/** Opens the backup screen on a phone that has the goal "Learn Spanish" and no entries. */
function renderBackupScreen(options) {
  const { goals } = buildJournalDataSet('Learn Spanish');
  return renderApp({ url: '/settings/backup', goals, ...options });
}

async function chooseBackup(services, bytes = archive) {
  services.externalFiles.selectedArchive = bytes;
  await pressButton('Choose a backup');
}

async function listGoalTitles(services) {
  return (await listGoals(services)).map(({ title }) => title);
}

describe('the confirmation', () => {
  it('compares the backup with what is on the phone', async () => {
    await chooseBackup(await renderBackupScreen());

    expect(screen.getByLabelText('Entries: 0 now, 2 in the backup')).toBeOnTheScreen();
  });

  it('warns that the current data is replaced', async () => {
    await chooseBackup(await renderBackupScreen());

    expect(screen.getByText(/^It replaces every goal/)).toBeOnTheScreen();
  });

  it('offers a plain restore on a phone without goals', async () => {
    await chooseBackup(await renderBackupScreen({ goals: [] }));

    expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  });

  it('says how many photos are missing or damaged', async () => {
    const bytes = editArchive(archive, (files, [missingName, damagedName]) => {
      delete files[missingName];
      files[damagedName].reverse();
    });

    await chooseBackup(await renderBackupScreen(), bytes);

    expect(screen.getByText(/^2 photos are missing or damaged/)).toBeOnTheScreen();
  });

  it('changes nothing when cancelled', async () => {
    const services = await renderBackupScreen();
    await chooseBackup(services);

    await pressButton('Cancel');

    expect(await listGoalTitles(services)).toEqual(['Learn Spanish']);
  });

  it.each(['Cancel', 'Replace and restore'])('leaves no temporary file after %s', async (label) => {
    const services = await renderBackupScreen();
    await chooseBackup(services);

    await pressButton(label);

    expect(services.externalFiles.temporaryFileCount).toBe(0);
  });
});

describe('restoring', () => {
  it('shows the restored goals on the home screen', async () => {
    await chooseBackup(await renderBackupScreen());

    await pressButton('Replace and restore');

    expect(screen.getByRole('button', { name: /^Run a half marathon,/ })).toBeOnTheScreen();
  });

  it('applies the restored preferences', async () => {
    await chooseBackup(await renderBackupScreen());

    await pressButton('Replace and restore');
    await pressButton('Settings');

    expect(screen.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
  });

  it('schedules the restored reminders on a phone that was never asked for permission', async () => {
    const services = await renderBackupScreen();
    await chooseBackup(
      services,
      editManifest(archive, ({ goals }) => (goals[0].remindersEnabled = true)),
    );

    await pressButton('Replace and restore');

    expect(services.notifier.scheduled).toHaveLength(4);
  });

  it('asks for no permission when the backup has no reminders', async () => {
    const services = await renderBackupScreen();
    await chooseBackup(services);

    await pressButton('Replace and restore');

    expect(services.notifier.permissionStatus).toBe('undetermined');
  });

  it('shows which photo it is restoring', async () => {
    const services = await renderBackupScreen();
    await chooseBackup(services);
    suspendNextCall(services.fileStore, 'writeFile');

    await pressButton('Replace and restore');

    expect(screen.getByRole('progressbar', { name: 'Photo 1 of 3' })).toBeOnTheScreen();
  });

  it('keeps the old goals when cancelled halfway', async () => {
    const services = await renderBackupScreen();
    await chooseBackup(services);
    const resumeCall = suspendNextCall(services.fileStore, 'writeFile');
    await pressButton('Replace and restore');

    await pressButton('Cancel');
    await resumeCall();

    expect(await listGoalTitles(services)).toEqual(['Learn Spanish']);
  });

  it('succeeds on a retry after a failed write', async () => {
    const services = await renderBackupScreen();
    await chooseBackup(services);
    jest.spyOn(services.fileStore, 'writeFile').mockRejectedValueOnce(new Error('EIO'));
    await pressButton('Replace and restore');

    await pressButton('Try again');

    expect(await listGoalTitles(services)).toEqual(['Run a half marathon']);
  });

  it('says so when only the preferences could not be restored', async () => {
    const services = await renderBackupScreen();
    await chooseBackup(services);
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('EIO'));

    await pressButton('Replace and restore');

    expect(screen.getByText(/but your settings couldn't be/)).toBeOnTheScreen();
  });
});

describe('a file that cannot be restored', () => {
  const editFields = (fields) =>
    editManifest(archive, (manifest) => Object.assign(manifest, fields));

  it.each([
    ['This file is incomplete', () => archive.slice(0, 1000)],
    ["This isn't a Starwend backup", () => editFields({ app: 'other' })],
    ['Update Starwend first', () => editFields({ formatVersion: 2 })],
    ['This backup has invalid data', () => editFields({ goals: [] })],
  ])('gets the message "%s"', async (heading, createArchive) => {
    await chooseBackup(await renderBackupScreen(), createArchive());

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  it('has its invalid field named', async () => {
    const bytes = editManifest(archive, ({ goals }) => (goals[0].title = ''));

    await chooseBackup(await renderBackupScreen(), bytes);

    expect(screen.getByText('goals.0.title: Give it a title.')).toBeOnTheScreen();
  });

  it('gets its own message when it does not fit on the phone', async () => {
    const services = await renderBackupScreen();
    services.fileStore.freeByteCount = 100;

    await chooseBackup(services);

    expect(screen.getByRole('heading', { name: 'Not enough free space' })).toBeOnTheScreen();
  });
});
