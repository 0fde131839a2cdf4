import type { ReadableFile } from '../../device';
import { BackupError } from '../errors';

export const SIGNATURES = {
  localHeader: 0x04034b50,
  directoryHeader: 0x02014b50,
  endRecord: 0x06054b50,
  zip64EndRecord: 0x06064b50,
  zip64Locator: 0x07064b50,
};

export const COMPRESSION_METHODS = { store: 0, deflate: 8 };

/** Throws if the file ends before the range does. */
export async function readRange(
  file: ReadableFile,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  if (offset + byteCount > file.byteCount) {
    throw new BackupError(
      'damagedZip',
      `offset (${offset}) plus byteCount (${byteCount}) is past the end of the file (${file.byteCount})`,
    );
  }
  return file.readBytes(offset, byteCount);
}

export async function readView(
  file: ReadableFile,
  offset: number,
  byteCount: number,
): Promise<DataView> {
  const bytes = await readRange(file, offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Throws if the bytes at `offset` do not start with the signature of `type`. */
export async function readRecord(
  file: ReadableFile,
  type: keyof typeof SIGNATURES,
  offset: number,
  byteCount: number,
): Promise<DataView> {
  const record = await readView(file, offset, byteCount);
  if (record.getUint32(0, true) !== SIGNATURES[type]) {
    throw new BackupError('damagedZip', `No ${type} at offset ${offset}`);
  }
  return record;
}

export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}
