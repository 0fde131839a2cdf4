import { describe, expect, it } from 'vitest';

import { applyMigrations } from './migrate';
import { openSqlJsConnection } from '../../test/sqljs-connection';

const CREATE_TABLE = "CREATE TABLE notes (text); INSERT INTO notes VALUES ('first')";
const INSERT_ROW = "INSERT INTO notes VALUES ('second')";

async function selectNotes(connection) {
  return (await connection.executeStatement('SELECT text FROM notes', [])).flat();
}

describe('applyMigrations', () => {
  it('applies only the scripts that have not run', async () => {
    const connection = await openSqlJsConnection();
    await applyMigrations(connection, [CREATE_TABLE]);

    await applyMigrations(connection, [CREATE_TABLE, INSERT_ROW]);

    expect(await selectNotes(connection)).toEqual(['first', 'second']);
  });

  it('rolls back a script that fails partway', async () => {
    const connection = await openSqlJsConnection();

    await expect(
      applyMigrations(connection, [CREATE_TABLE, 'DELETE FROM notes; INVALID']),
    ).rejects.toThrow();

    expect(await selectNotes(connection)).toEqual(['first']);
  });

  it('refuses a database from a newer release', async () => {
    const connection = await openSqlJsConnection();
    await applyMigrations(connection, [CREATE_TABLE, INSERT_ROW]);

    await expect(applyMigrations(connection, [CREATE_TABLE])).rejects.toThrow('user_version (2)');
  });
});
