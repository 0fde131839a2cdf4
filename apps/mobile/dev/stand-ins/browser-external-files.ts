import type { ExternalFiles } from '@starwend/core';

import { pickFiles } from './file-dialog';

function downloadFile(fileName: string, parts: BlobPart[]): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob(parts));
  link.click();
}

/** Reads through the browser's file dialog and writes as downloads. */
export const browserExternalFiles: ExternalFiles = {
  async pickArchive() {
    const [file] = await pickFiles({ accept: '.zip', multiple: false });
    if (!file) return null;

    return {
      byteCount: file.size,
      readBytes: async (offset, byteCount) =>
        new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
      close: () => Promise.resolve(),
    };
  },
  async createArchive(fileName) {
    const parts: Blob[] = [];

    return {
      async appendBytes(bytes) {
        parts.push(new Blob([bytes.slice()]));
      },
      commit: async () => downloadFile(fileName, parts),
      discard: () => Promise.resolve(),
    };
  },
  shareCalendarFile: async (fileName, text) => downloadFile(fileName, [text]),
};
