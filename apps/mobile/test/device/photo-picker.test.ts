import { File, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import { ImageManipulator } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photoPicker } from '../../src/device/photo-picker';

jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

const SOURCE_URI = 'file:///mock/cache/ImagePicker/a.jpg';
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

function mockDecodedImage(width, height) {
  const outputFile = new File(Paths.cache, 'output.jpg');
  outputFile.write(JPEG_BYTES);
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ uri: outputFile.uri }),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn().mockResolvedValue(image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

describe('photoPicker', () => {
  it('reads the permission without requesting it', async () => {
    getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await photoPicker.getPermissionStatus()).toBe('denied');
  });

  it('picks up to maxCount images', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: SOURCE_URI }] });

    expect(await photoPicker.pickPhotos(2)).toEqual([SOURCE_URI]);
    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        selectionLimit: 2,
      }),
    );
  });

  it('returns no URI when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhotos(3)).toEqual([]);
  });

  it('encodes a small file named a.jpg as JPEG, because it can hold HEIC or GPS tags', async () => {
    const { image } = mockDecodedImage(800, 600);

    expect(await photoPicker.encodePhoto(SOURCE_URI, 2048)).toEqual(JPEG_BYTES);
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it.each([
    [8000, 6000, { width: 2048 }],
    [6000, 8000, { height: 2048 }],
  ])('limits the longer side of %i×%i pixels', async (width, height, expectedSize) => {
    const { context } = mockDecodedImage(width, height);

    await photoPicker.encodePhoto(SOURCE_URI, 2048);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('does not enlarge a small photo', async () => {
    const { context } = mockDecodedImage(800, 600);

    await photoPicker.encodePhoto(SOURCE_URI, 2048);

    expect(context.resize).not.toHaveBeenCalled();
  });

  it('releases every bitmap when encoding fails', async () => {
    const { context, image } = mockDecodedImage(8000, 6000);
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(photoPicker.encodePhoto(SOURCE_URI, 2048)).rejects.toThrow('ENOSPC');

    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
  });

  it("deletes the picker's and the encoder's cache directories", async () => {
    await photoPicker.deleteTemporaryFiles();

    expect(deleteAsync.mock.calls).toEqual([
      ['file:///mock/cache/ImagePicker', { idempotent: true }],
      ['file:///mock/cache/ImageManipulator', { idempotent: true }],
    ]);
  });
});
