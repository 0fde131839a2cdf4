import type { Services } from '../device';
import { isDiskFull } from '../disk-space';
import { updateEntryDraft } from './drafts';
import { runWithPhotoCleanup } from './photo-cleanup';
import { createPhotoPath, MAX_PHOTO_COUNT, type EntryTarget } from './schema';

type PhotoImportServices = Pick<
  Services,
  'clock' | 'createId' | 'database' | 'fileStore' | 'photoPicker'
>;

export type PhotoImportFailure = 'permissionDenied' | 'unreadable' | 'diskFull';

export interface PhotoImportResult {
  /** The draft's photos: the previous ones, then each picked one that could be stored. */
  photoPaths: string[];
  failure: PhotoImportFailure | null;
}

const MAX_PHOTO_SIDE_PIXELS = 2048;

/** Picking, encoding and storing all write files, so a full disk can fail each of them. */
async function classifyFailure({ fileStore }: PhotoImportServices): Promise<PhotoImportFailure> {
  return (await isDiskFull(fileStore)) ? 'diskFull' : 'unreadable';
}

async function storePhotos(
  services: PhotoImportServices,
  target: EntryTarget,
  previousPaths: string[],
  uris: string[],
): Promise<PhotoImportResult> {
  const { createId, fileStore, photoPicker } = services;
  const photoPaths = [...previousPaths];
  let failure: PhotoImportFailure | null = null;

  // One at a time, because a decoded 48-megapixel photo takes about 200 MB of memory.
  for (const uri of uris) {
    try {
      const path = createPhotoPath(createId());
      await fileStore.writeFile(path, await photoPicker.encodePhoto(uri, MAX_PHOTO_SIDE_PIXELS));
      photoPaths.push(path);
    } catch {
      failure = await classifyFailure(services);
    }
  }
  await updateEntryDraft(services, target, { photoPaths });
  return { photoPaths, failure };
}

/** Opens the picker and appends the picked photos to the draft, up to `MAX_PHOTO_COUNT` in all. */
export async function importPhotos(
  services: PhotoImportServices,
  target: EntryTarget,
  photoPaths: string[],
  signal?: AbortSignal,
): Promise<PhotoImportResult> {
  const { photoPicker } = services;
  const maxCount = MAX_PHOTO_COUNT - photoPaths.length;
  if (maxCount <= 0) return { photoPaths, failure: null };
  if ((await photoPicker.getPermissionStatus()) === 'denied') {
    return { photoPaths, failure: 'permissionDenied' };
  }

  try {
    const uris = await photoPicker.pickPhotos(maxCount).catch(() => null);
    if (uris === null) return { photoPaths, failure: await classifyFailure(services) };
    // The picker closes before it has downloaded cloud photos, so the editor can close meanwhile.
    if (uris.length === 0 || signal?.aborted) return { photoPaths, failure: null };

    return await runWithPhotoCleanup(services, () =>
      storePhotos(services, target, photoPaths, uris.slice(0, maxCount)),
    );
  } finally {
    // If this fails, the next launch deletes the copies.
    await photoPicker.deleteTemporaryFiles().catch(() => undefined);
  }
}
