import type { SqlConnection } from '@starwend/core';

import { openSqlConnection } from '../../src/device/sql-connection';
import { usePreviewState, type PreviewState } from '../preview-state';

let statementCount = 0;

export function getStatementCount(): number {
  return statementCount;
}

function throwIfFaultIs(fault: PreviewState['databaseFault']): void {
  if (usePreviewState.getState().databaseFault === fault) {
    throw new Error(`databaseFault is "${fault}"`);
  }
}

function waitWhileReadsStall(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = usePreviewState.subscribe(resolveUnlessStalled);
    resolveUnlessStalled(usePreviewState.getState());

    function resolveUnlessStalled({ databaseFault }: PreviewState) {
      if (databaseFault === 'reads stall') return;
      unsubscribe();
      resolve();
    }
  });
}

/** Opens the real database. It counts statements and has the fault that `databaseFault` selects. */
export async function openPreviewConnection(): Promise<SqlConnection> {
  throwIfFaultIs('open fails');
  const connection = await openSqlConnection();

  return {
    ...connection,
    async executeStatement(sql, parameters) {
      if (/^(insert|update|delete)/.test(sql)) throwIfFaultIs('writes fail');
      if (sql.startsWith('select')) {
        throwIfFaultIs('reads fail');
        await waitWhileReadsStall();
      }
      statementCount += 1;
      return connection.executeStatement(sql, parameters);
    },
  };
}
