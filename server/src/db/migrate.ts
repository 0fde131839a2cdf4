import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 10_000;

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A dropped connection also rejects the running query, which reports it.
  client.on('error', () => undefined);

  try {
    await client.connect();
    // Serializes instances that start together. Closing the connection releases the lock.
    await client.query(`SELECT pg_advisory_lock(hashtext('starwend.migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } catch (error) {
    throw new Error('Cannot connect to or migrate the database at DATABASE_URL', { cause: error });
  } finally {
    await client.end();
  }
}
