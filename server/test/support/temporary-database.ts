import { randomUUID } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

async function runQuery(databaseUrl: string, text: string) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

function getAdminUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  throw new Error(
    'DATABASE_URL is required: a PostgreSQL URL whose role can create databases, such as postgres://postgres@localhost:5432/postgres',
  );
}

export async function assertDatabaseReachable() {
  await runQuery(getAdminUrl(), 'SELECT 1').catch((cause) => {
    throw new Error('Cannot connect to PostgreSQL at DATABASE_URL', { cause });
  });
}

/** Creates an empty database on the server at `DATABASE_URL`. */
export async function createTemporaryDatabase() {
  const adminUrl = getAdminUrl();
  const name = `starwend_test_${randomUUID().replaceAll('-', '')}`;
  await runQuery(adminUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);

  const url = new URL(adminUrl);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    query: (text: string) => runQuery(url.href, text),
    async drop() {
      await runQuery(adminUrl, `DROP DATABASE ${escapeIdentifier(name)} WITH (FORCE)`);
    },
  };
}
