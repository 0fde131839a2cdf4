import type { PhotoPicker } from '@starwend/core';

import { usePreviewState } from '../preview-state';
import { pickFiles } from './file-dialog';

export async function encodeJpeg(canvas: OffscreenCanvas): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}

let pickedUrls: string[] = [];

export const browserPhotoPicker: PhotoPicker = {
  getPermissionStatus: async () => usePreviewState.getState().photoPermission,
  async pickPhotos(maxCount) {
    const files = await pickFiles({ accept: 'image/*', multiple: maxCount > 1 });
    pickedUrls = files.map((file) => URL.createObjectURL(file));
    return pickedUrls;
  },
  async encodePhoto(uri, maxSidePixels) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return encodeJpeg(canvas);
  },
  async deleteTemporaryFiles() {
    for (const url of pickedUrls) URL.revokeObjectURL(url);
  },
};
