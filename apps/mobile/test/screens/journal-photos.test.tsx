import { listCheckpointEntries } from '@starwend/core';
import { CHECKPOINT_ID } from '@starwend/core/test/journal-fixture';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  addPhotos,
  renderJournalSheet,
  renderNewEntryEditor,
  renderSavedEntryEditor,
  SHEET_URL,
} from '../support/journal';
import { enterText, flushUpdates, pressButton, renderApp, restartApp } from '../support/render-app';
import { suspendNextCall } from '../support/suspend-call';

function getThumbnails() {
  return screen.queryAllByRole('button', { name: /^Open photo/ });
}

async function performGesture(testId) {
  act(() => fireGestureHandler(getByGestureTestId(testId)));
  await flushUpdates();
}

describe('adding photos', () => {
  it('saves an entry that has only photos', async () => {
    const services = await renderNewEntryEditor();

    await addPhotos(services, ['a.jpg', 'b.jpg']);
    await pressButton('Save entry');

    expect(screen.getByRole('heading', { name: 'Journal · 1' })).toBeOnTheScreen();
    expect(getThumbnails()).toHaveLength(2);
  });

  it('disables Add photo and states the limit at three photos', async () => {
    const services = await renderSavedEntryEditor({ photoCount: 3 });

    await addPhotos(services, ['fourth.jpg']);

    expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
    expect(screen.getByText('An entry holds up to three photos.')).toBeOnTheScreen();
    expect(getThumbnails()).toHaveLength(3);
  });

  it('enables Add photo again when one of three is removed', async () => {
    await renderSavedEntryEditor({ photoCount: 3 });

    await pressButton('Remove photo 2');

    expect(screen.getByRole('button', { name: 'Add photo' })).toBeEnabled();
  });

  it('leads to the system settings when access is denied', async () => {
    const services = await renderNewEntryEditor();
    services.photoPicker.permissionStatus = 'denied';

    await pressButton('Add photo');
    expect(screen.getByRole('heading', { name: 'Photo access is off' })).toBeOnTheScreen();
    await pressButton('Open settings');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('reports an unreadable photo and keeps the note and the other photo', async () => {
    const services = await renderNewEntryEditor();
    await enterText('Note', 'Frost');
    services.photoPicker.unreadableUris = ['damaged.jpg'];

    await addPhotos(services, ['damaged.jpg', 'b.jpg']);

    expect(screen.getByRole('alert')).toHaveTextContent(/A photo couldn't be read/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Frost');
    expect(getThumbnails()).toHaveLength(1);
  });

  it('reports a full disk and keeps the rest of the entry', async () => {
    const services = await renderSavedEntryEditor({ text: 'Frost', photoCount: 1 });
    services.fileStore.freeByteCount = 0;

    await addPhotos(services, ['a.jpg']);

    expect(screen.getByRole('alert')).toHaveTextContent(/out of space for photos/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Frost');
    expect(getThumbnails()).toHaveLength(1);
  });

  it('keeps the photos that the entry had when an edit is discarded', async () => {
    const services = await renderSavedEntryEditor({ photoCount: 2 });
    const savedPaths = [...services.fileStore.files.keys()];
    await pressButton('Remove photo 1');
    await addPhotos(services, ['a.jpg', 'b.jpg']);

    await pressButton('Close');
    await pressButton('Discard');

    expect(getThumbnails()).toHaveLength(2);
    expect([...services.fileStore.files.keys()]).toEqual(savedPaths);
  });

  it('stores no photo that finishes downloading after the entry is discarded', async () => {
    const services = await renderNewEntryEditor();
    const resumeCall = suspendNextCall(services.photoPicker, 'pickPhotos');
    await addPhotos(services, ['a.jpg']);

    await pressButton('Close');
    await pressButton('Discard');
    await resumeCall();

    expect(services.fileStore.files.size).toBe(0);
  });

  it('recovers on the next launch from a failure between the file write and the row write', async () => {
    const services = await renderSavedEntryEditor({ text: 'Frost', photoCount: 1 });
    const photoPaths = [...services.fileStore.files.keys()];
    services.connection.setFailureCondition(() => true);
    await addPhotos(services, ['a.jpg']);
    expect(services.fileStore.files.size).toBe(2);
    services.connection.setFailureCondition(null);

    await restartApp(services);

    expect([...services.fileStore.files.keys()]).toEqual(photoPaths);
    expect(await listCheckpointEntries(services, CHECKPOINT_ID)).toMatchObject([
      { text: 'Frost', photoPaths },
    ]);
  });
});

describe('stored photos', () => {
  it('are all kept at launch when the database cannot be read', async () => {
    const services = await renderJournalSheet([{ photoCount: 2 }]);
    services.connection.setFailureCondition((sql) => sql.startsWith('select'));

    await restartApp(services);

    expect(services.fileStore.files.size).toBe(2);
  });

  it('load from the new documents directory after it moves', async () => {
    const services = await renderNewEntryEditor();
    await addPhotos(services, ['a.jpg', 'b.jpg']);
    await pressButton('Save entry');
    services.fileStore.documentsUri = 'file:///moved/';

    await restartApp(services, SHEET_URL);

    expect(
      getThumbnails().map((thumbnail) => thumbnail.findByType(Image).props.source.uri),
    ).toEqual([...services.fileStore.files.keys()].map((path) => `file:///moved/${path}`));
  });

  it('show a placeholder when a file cannot be loaded', async () => {
    await renderJournalSheet([{ photoCount: 2 }]);

    fireEvent(getThumbnails()[0].findByType(Image), 'error', { error: 'ENOENT' });

    expect(screen.getAllByText('Photo missing')).toHaveLength(1);
  });
});

describe('the photo viewer', () => {
  it.each([
    ['Next photo', 'Photo 3 of 3'],
    ['Previous photo', 'Photo 1 of 3'],
  ])('moves with "%s" and stops at the end', async (buttonName, expectedTitle) => {
    await renderJournalSheet([{ photoCount: 3 }]);
    await pressButton('Open photo 2 of 3');

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  it('resets the zoom for the next photo', async () => {
    await renderJournalSheet([{ photoCount: 2 }]);
    await pressButton('Open photo 1 of 2');
    await pressButton('Zoom in');
    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();

    await pressButton('Next photo');

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  it('zooms in on a double tap', async () => {
    await renderJournalSheet([{ photoCount: 1 }]);
    await pressButton('Open photo 1 of 1');

    await performGesture('photo-double-tap');

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  });

  it('closes on a downward fling', async () => {
    await renderJournalSheet([{ photoCount: 1 }]);
    await pressButton('Open photo 1 of 1');

    await performGesture('photo-fling');

    expect(screen.getByRole('heading', { name: 'Journal · 1' })).toBeOnTheScreen();
  });

  it('refuses a link to a file outside the photo directory', async () => {
    await renderApp({ url: '/journal/photo?paths=SQLite/starwend.db&index=0' });

    expect(screen.getByRole('heading', { name: "This photo isn't here" })).toBeOnTheScreen();
  });
});
