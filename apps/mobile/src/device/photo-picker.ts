import type { PhotoPicker } from '@starwend/core';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { deleteCacheDirectories, PHOTO_CACHE_DIRECTORIES } from './cache-directories';

const JPEG_QUALITY = 0.85;

async function limitImageSize(context: ImageManipulatorContext, maxSidePixels: number) {
  // The rendered image is upright, so its sides can be the reverse of the file's.
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();

  if (Math.max(width, height) > maxSidePixels) {
    context.resize(width >= height ? { width: maxSidePixels } : { height: maxSidePixels });
  }
}

/** The encoder receives only pixels, so the result has none of the source's metadata. */
async function encodeJpeg(context: ImageManipulatorContext): Promise<Uint8Array> {
  const image = await context.renderAsync();
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return await new File(uri).bytes();
  } finally {
    image.release();
  }
}

export const photoPicker: PhotoPicker = {
  getPermissionStatus: async () => (await getMediaLibraryPermissionsAsync()).status,
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  },
  async encodePhoto(uri, maxSidePixels) {
    const context = ImageManipulator.manipulate(uri);
    try {
      await limitImageSize(context, maxSidePixels);
      return await encodeJpeg(context);
    } finally {
      // Otherwise the full-size bitmap stays in memory until the next garbage collection.
      context.release();
    }
  },
  deleteTemporaryFiles: () => deleteCacheDirectories(PHOTO_CACHE_DIRECTORIES),
};
