import { randomUUID } from 'node:crypto';

import { createFakeClock } from './fake-clock';
import { createFakeExternalFiles } from './fake-external-files';
import { createFakeFileStore } from './fake-file-store';
import { createFakeKeyValueStore } from './fake-key-value-store';
import { createFakePhotoPicker } from './fake-photo-picker';
import { openSqlJsConnection } from './sqljs-connection';
import { openDatabase } from '../src/db/database';

/** Returns a migrated database with in-memory storage. The clock shows 2025-01-01 12:00 UTC. */
export async function createCoreServices(databaseFile?: Uint8Array) {
  const connection = await openSqlJsConnection(databaseFile);

  return {
    clock: createFakeClock(),
    connection,
    createId: (): string => randomUUID(),
    database: await openDatabase(connection),
    externalFiles: createFakeExternalFiles(),
    fileStore: createFakeFileStore(),
    keyValueStore: createFakeKeyValueStore(),
    photoPicker: createFakePhotoPicker(),
  };
}
