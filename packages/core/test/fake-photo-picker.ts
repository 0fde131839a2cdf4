import type { PermissionStatus, PhotoPicker } from '../src/device';

export interface FakePhotoPicker extends PhotoPicker {
  permissionStatus: PermissionStatus;
  /** What the user picks next. */
  selectedUris: string[];
  /** The URIs that `encodePhoto` rejects. */
  unreadableUris: string[];
  /** The copies that are in the cache. */
  temporaryUris: string[];
}

/** A photo's encoded bytes are its URI. */
export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    permissionStatus: 'undetermined',
    selectedUris: [],
    unreadableUris: [],
    temporaryUris: [],
    getPermissionStatus: async () => picker.permissionStatus,
    async pickPhotos() {
      picker.temporaryUris.push(...picker.selectedUris);
      return picker.selectedUris;
    },
    async encodePhoto(uri) {
      if (picker.unreadableUris.includes(uri)) throw new Error(`Cannot decode ${uri}`);
      return new TextEncoder().encode(uri);
    },
    async deleteTemporaryFiles() {
      picker.temporaryUris = [];
    },
  };
  return picker;
}
