import type { PermissionStatus, PhotoPicker } from '../src/device';

export interface FakePhotoPicker extends PhotoPicker {
  permissionStatus: PermissionStatus;
  /** What the user picks next. */
  selectedUris: string[];
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    permissionStatus: 'undetermined',
    selectedUris: [],
    getPermissionStatus: async () => picker.permissionStatus,
    pickPhotos: async () => picker.selectedUris,
    encodePhoto: async (uri) => new TextEncoder().encode(uri),
  };
  return picker;
}
