// Record layouts follow PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3. Numbers are little-endian.
import { strFromU8 } from 'fflate';

import type { ReadableFile } from '../../device';
import { assertByteCountWithin, BackupError } from '../errors';
import type { FileDigest } from './digest';
import { readRecord, readUint64, readView, SIGNATURES } from './records';

export interface ZipEntry extends FileDigest {
  /** With forward slashes. Each byte is one character, because archivers differ in encoding. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  compressedByteCount: number;
  headerOffset: number;
}

/** Above the directory of any backup whose backup.json is within its own limit. */
const MAX_DIRECTORY_BYTE_COUNT = 64 * 1024 * 1024;
const MAX_COMMENT_LENGTH = 0xffff;
const END_RECORD_LENGTH = 22;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_RECORD_LENGTH = 56;
const DIRECTORY_HEADER_LENGTH = 46;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;

async function findEndRecordOffset(file: ReadableFile): Promise<number> {
  const tailOffset = Math.max(0, file.byteCount - END_RECORD_LENGTH - MAX_COMMENT_LENGTH);
  const tail = await readView(file, tailOffset, file.byteCount - tailOffset);
  for (let offset = tail.byteLength - END_RECORD_LENGTH; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === SIGNATURES.endRecord) return tailOffset + offset;
  }

  const firstSignature = (await readView(file, 0, 4)).getUint32(0, true);
  throw new BackupError(
    firstSignature === SIGNATURES.localHeader ? 'damagedZip' : 'notBackup',
    'The file has no end of central directory record',
  );
}

async function locateDirectory(file: ReadableFile): Promise<{ offset: number; byteCount: number }> {
  const endRecordOffset = await findEndRecordOffset(file);

  const locatorOffset = Math.max(0, endRecordOffset - ZIP64_LOCATOR_LENGTH);
  const locator = await readView(file, locatorOffset, ZIP64_LOCATOR_LENGTH);
  if (locator.getUint32(0, true) === SIGNATURES.zip64Locator) {
    const offset = readUint64(locator, 8);
    const record = await readRecord(file, 'zip64EndRecord', offset, ZIP64_END_RECORD_LENGTH);
    return { byteCount: readUint64(record, 40), offset: readUint64(record, 48) };
  }

  const record = await readView(file, endRecordOffset, END_RECORD_LENGTH);
  return { byteCount: record.getUint32(12, true), offset: record.getUint32(16, true) };
}

function parseZip64Values(directory: DataView, extraOffset: number, extraEnd: number): number[] {
  let offset = extraOffset;
  while (offset + 4 <= extraEnd) {
    const dataOffset = offset + 4;
    const dataLength = directory.getUint16(offset + 2, true);
    if (directory.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      return Array.from({ length: Math.min(3, Math.floor(dataLength / 8)) }, (_, index) =>
        readUint64(directory, dataOffset + index * 8),
      );
    }
    offset = dataOffset + dataLength;
  }
  return [];
}

/** Throws a `RangeError` if the header runs past the end of `directory`. */
function parseHeader(directory: DataView, offset: number): { entry: ZipEntry; endOffset: number } {
  if (directory.getUint32(offset, true) !== SIGNATURES.directoryHeader) {
    throw new RangeError(`No directoryHeader at directory offset ${offset}`);
  }
  const nameOffset = offset + DIRECTORY_HEADER_LENGTH;
  const nameLength = directory.getUint16(offset + 28, true);
  const nameBytes = new Uint8Array(directory.buffer, directory.byteOffset + nameOffset, nameLength);
  const extraEnd = nameOffset + nameLength + directory.getUint16(offset + 30, true);

  // The extra field holds only the values that overflow, in the order that they are read below.
  const zip64Values = parseZip64Values(directory, nameOffset + nameLength, extraEnd);
  function readExtendedField(fieldOffset: number): number {
    const value = directory.getUint32(offset + fieldOffset, true);
    return value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value;
  }

  return {
    entry: {
      name: strFromU8(nameBytes, true).replace(/\\/g, '/'),
      isEncrypted: (directory.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: directory.getUint16(offset + 10, true),
      crc32: directory.getUint32(offset + 16, true),
      byteCount: readExtendedField(24),
      compressedByteCount: readExtendedField(20),
      headerOffset: readExtendedField(42),
    },
    endOffset: extraEnd + directory.getUint16(offset + 32, true),
  };
}

/** Lists the entries by the central directory. A scan would mistake photo bytes for signatures. */
export async function readZipDirectory(file: ReadableFile): Promise<ZipEntry[]> {
  const location = await locateDirectory(file);
  assertByteCountWithin('the central directory', location.byteCount, MAX_DIRECTORY_BYTE_COUNT);
  const directory = await readView(file, location.offset, location.byteCount);

  const entries: ZipEntry[] = [];
  try {
    let offset = 0;
    while (offset < directory.byteLength) {
      const { entry, endOffset } = parseHeader(directory, offset);
      entries.push(entry);
      offset = endOffset;
    }
  } catch (cause) {
    throw new BackupError('damagedZip', 'The central directory is damaged', { cause });
  }
  return entries;
}
