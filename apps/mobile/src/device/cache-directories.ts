import { Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

/** Where expo-image-picker and expo-image-manipulator write their output, on both platforms. */
export const PHOTO_CACHE_DIRECTORIES = ['ImagePicker', 'ImageManipulator'];

/** Deletes subdirectories of the cache. The cache itself also holds fonts and tones in use. */
export async function deleteCacheDirectories(names: string[]): Promise<void> {
  await Promise.all(
    names.map((name) => deleteAsync(Paths.join(Paths.cache, name), { idempotent: true })),
  );
}
