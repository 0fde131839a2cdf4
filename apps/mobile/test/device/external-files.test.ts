import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { externalFiles } from '../../src/device/external-files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_NAME = 'starwend-2025-01-01.zip';

const userDirectory = new Directory('file:///mock/user-files');

function listFilesRecursively(directory) {
  return directory
    .list()
    .flatMap((item) => (item instanceof File ? item : listFilesRecursively(item)));
}

function readUserFiles() {
  return Object.fromEntries(userDirectory.list().map((file) => [file.name, [...file.bytesSync()]]));
}

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

async function writeArchive(...bytes) {
  const archive = await externalFiles.createArchive(FILE_NAME);
  for (const byte of bytes) await archive.appendBytes(Uint8Array.of(byte));
  return archive;
}

async function saveArchive(...bytes) {
  await (await writeArchive(...bytes)).commit();
}

function selectFile(...bytes) {
  const file = new File(userDirectory, FILE_NAME);
  file.write(Uint8Array.of(...bytes));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
}

beforeEach(() => {
  jest.restoreAllMocks();
  // The mock file system counts its modification times from 0.
  jest.useFakeTimers({ now: 0 });
  userDirectory.create({ intermediates: true, overwrite: true });
  Paths.cache.create({ overwrite: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(userDirectory);
});

describe('createArchive', () => {
  it('saves the appended bytes in the picked directory', async () => {
    await saveArchive(1, 2, 3);

    expect(readUserFiles()).toEqual({ [FILE_NAME]: [1, 2, 3] });
  });

  it('puts nothing in the picked directory before the commit', async () => {
    await writeArchive(1);

    expect(readUserFiles()).toEqual({});
  });

  it.each(['commit', 'discard'])('leaves no temporary file after %s', async (method) => {
    const archive = await writeArchive(1);

    await archive[method]();

    expect(listFilesRecursively(Paths.cache)).toEqual([]);
  });

  it('deletes the temporary file that a killed app left', async () => {
    await externalFiles.createArchive('starwend-2024-12-31.zip');

    await saveArchive(1);

    expect(listFilesRecursively(Paths.cache)).toEqual([]);
  });

  it('keeps the earlier backups of the same day', async () => {
    await saveArchive(1);
    await saveArchive(2);
    await saveArchive(3);

    expect(readUserFiles()).toEqual({
      'starwend-2025-01-01.zip': [1],
      'starwend-2025-01-01-2.zip': [2],
      'starwend-2025-01-01-3.zip': [3],
    });
  });

  it('takes the next name when only the move reports the conflict', async () => {
    jest
      .spyOn(File.prototype, 'move')
      .mockRejectedValueOnce(createCodedError('ERR_DESTINATION_ALREADY_EXISTS'));

    await saveArchive(2);

    expect(readUserFiles()).toEqual({ 'starwend-2025-01-01-2.zip': [2] });
  });

  it('deletes only its own partial file when the move fails', async () => {
    await saveArchive(1);
    jest.spyOn(File.prototype, 'move').mockImplementation(async function (directory) {
      new File(directory, this.name).create();
      throw new Error('ENOSPC');
    });

    await expect(saveArchive(2)).rejects.toThrow('ENOSPC');

    expect(readUserFiles()).toEqual({ [FILE_NAME]: [1] });
  });

  it('keeps an earlier backup that a failing provider did not list at first', async () => {
    await saveArchive(1);
    jest.setSystemTime(60_000);
    jest.spyOn(userDirectory, 'list').mockReturnValueOnce([]);

    await expect(saveArchive(2)).rejects.toThrow();

    expect(readUserFiles()).toEqual({ [FILE_NAME]: [1] });
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'returns null when the picker rejects with %s',
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValue(createCodedError(code));

      expect(await externalFiles.createArchive(FILE_NAME)).toBeNull();
    },
  );

  it('rejects when the picker fails', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_UNEXPECTED'));

    await expect(externalFiles.createArchive(FILE_NAME)).rejects.toThrow('ERR_UNEXPECTED');
  });
});

describe('pickArchive', () => {
  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await externalFiles.pickArchive()).toBeNull();
  });

  it("reports the file's size", async () => {
    selectFile(1, 2, 3);

    expect((await externalFiles.pickArchive()).byteCount).toBe(3);
  });

  it('reads a range before the previous one', async () => {
    selectFile(10, 11, 12, 13, 14);
    const archive = await externalFiles.pickArchive();
    await archive.readBytes(3, 2);

    expect(await archive.readBytes(1, 2)).toEqual(Uint8Array.of(11, 12));
  });

  it('deletes its temporary copy on close', async () => {
    selectFile(1);

    await (await externalFiles.pickArchive()).close();

    expect(listFilesRecursively(Paths.cache)).toEqual([]);
  });

  it("keeps the user's own file on Android", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    selectFile(1);

    await (await externalFiles.pickArchive()).close();

    expect(readUserFiles()).toEqual({ [FILE_NAME]: [1] });
  });

  it('streams a file that an Android provider serves through a pipe', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (file) => file.create());
    copyAsync.mockImplementation(async ({ from, to }) =>
      new File(to).write(new File(from).bytesSync()),
    );
    selectFile(1, 2, 3);

    expect((await externalFiles.pickArchive()).byteCount).toBe(3);
  });

  it("deletes the picker's copy on iOS", async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    selectFile(1);

    await (await externalFiles.pickArchive()).close();

    expect(readUserFiles()).toEqual({});
  });
});

describe('shareCalendarFile', () => {
  it('shares a file of the given name and text', async () => {
    await externalFiles.shareCalendarFile('Läufe 🌟.ics', 'BEGIN:VCALENDAR');

    const file = new File(shareAsync.mock.lastCall[0]);
    expect([file.name, file.textSync()]).toEqual(['Läufe 🌟.ics', 'BEGIN:VCALENDAR']);
  });

  it('names the calendar MIME type', async () => {
    await externalFiles.shareCalendarFile('Goal.ics', '');

    expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'text/calendar' });
  });

  it('deletes the previous export', async () => {
    await externalFiles.shareCalendarFile('First.ics', '');

    await externalFiles.shareCalendarFile('Second.ics', '');

    expect(listFilesRecursively(Paths.cache).map(({ name }) => name)).toEqual(['Second.ics']);
  });
});
