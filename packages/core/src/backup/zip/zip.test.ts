import { strToU8, zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';

import { readZipDirectory } from './directory';
import { readZipEntry } from './entry';
import { createZipWriter } from './writer';

const MAX_BYTE_COUNT = 1_000_000;
const CONTENT = strToU8('Hello');

function openBytes(bytes) {
  return {
    byteCount: bytes.length,
    readBytes: vi.fn(async (offset, byteCount) => bytes.subarray(offset, offset + byteCount)),
  };
}

async function writeZip(contents) {
  const chunks = [];
  const zip = createZipWriter({ appendBytes: (chunk) => chunks.push(chunk) }, new Date(2025, 0, 1));
  for (const [index, bytes] of contents.entries()) await zip.addEntry(String(index), bytes);
  await zip.writeDirectory();
  return new Uint8Array(Buffer.concat(chunks));
}

/** Reads the first entry of `file`, as if the central directory declared `overrides`. */
async function readFirstEntry(file, overrides) {
  const [entry] = await readZipDirectory(file);
  return readZipEntry(file, { ...entry, ...overrides }, MAX_BYTE_COUNT);
}

describe('createZipWriter', () => {
  it.each([0, 1, 65_534, 65_535, 65_536, 131_070, MAX_BYTE_COUNT])(
    'writes an entry of %i bytes that reads back whole',
    async (byteCount) => {
      const bytes = Uint8Array.from({ length: byteCount }, (_, index) => index % 251);

      const result = await readFirstEntry(openBytes(await writeZip([bytes])));

      expect(Buffer.compare(result, bytes)).toBe(0);
    },
  );
});

describe('readZipDirectory', () => {
  it('finds the directory before an archive comment', async () => {
    const zip = Uint8Array.of(
      ...zipSync({ a: CONTENT }).slice(0, -2),
      CONTENT.length,
      0,
      ...CONTENT,
    );

    expect(await readZipDirectory(openBytes(zip))).toMatchObject([{ name: 'a' }]);
  });

  it('refuses a header whose name runs past the directory', async () => {
    const zip = Buffer.from(zipSync({ a: CONTENT }));
    zip.writeUInt16LE(0xffff, zip.indexOf('PK\x01\x02') + 28);

    await expect(readZipDirectory(openBytes(zip))).rejects.toMatchObject({ reason: 'damagedZip' });
  });
});

describe('readZipEntry', () => {
  it('stops inflating an entry that is larger than it declares', async () => {
    const file = openBytes(await writeZip([new Uint8Array(5 * MAX_BYTE_COUNT)]));

    await expect(readFirstEntry(file, { byteCount: 100 })).rejects.toMatchObject({
      reason: 'damagedZip',
    });

    const [lastReadOffset] = file.readBytes.mock.lastCall;
    expect(lastReadOffset).toBeLessThan(MAX_BYTE_COUNT);
  });

  it('stops reading soon after the deflate stream has ended', async () => {
    const file = openBytes(await writeZip([CONTENT, new Uint8Array(5 * MAX_BYTE_COUNT)]));

    await readFirstEntry(file, { compressedByteCount: 4 * MAX_BYTE_COUNT });

    const [lastReadOffset] = file.readBytes.mock.lastCall;
    expect(lastReadOffset).toBeLessThan(MAX_BYTE_COUNT);
  });

  it.each([
    ['an encrypted entry', 8, 1],
    ['a bzip2 entry', 10, 12],
  ])('refuses %s', async (_description, fieldOffset, value) => {
    const zip = Buffer.from(zipSync({ a: CONTENT }));
    zip.writeUInt16LE(value, zip.indexOf('PK\x01\x02') + fieldOffset);

    await expect(readFirstEntry(openBytes(zip))).rejects.toMatchObject({
      reason: 'unsupportedZip',
    });
  });
});
