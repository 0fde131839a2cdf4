import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { test as baseTest } from '@playwright/test';

import { createTemporaryDatabase } from '../../../../server/test/support/temporary-database';

interface PlanServer {
  apiUrl: string;
  queryDatabase: (sql: string) => Promise<unknown[]>;
}

const SERVER_DIRECTORY = path.join(__dirname, '../../../../server');

async function readListeningPort(serverLog: Readable): Promise<number> {
  const logLines: string[] = [];
  for await (const line of createInterface({ input: serverLog })) {
    const { port } = JSON.parse(line) as { port?: number };
    if (port !== undefined) return port;
    logLines.push(line);
  }
  throw new Error(`The server exited before it listened:\n${logLines.join('\n')}`);
}

/** Adds `planServer`: the server's dev entry on a free port, with an empty database of its own. */
export const test = baseTest.extend<{ planServer: PlanServer }>({
  async planServer({ baseURL }, provideFixture) {
    const database = await createTemporaryDatabase();
    const server = spawn(process.execPath, ['--import', 'tsx', 'dev/index.ts'], {
      cwd: SERVER_DIRECTORY,
      // It inherits no variable and loads no .env file, so it never calls a developer's LLM.
      env: { NODE_ENV: 'test', DATABASE_URL: database.url, PORT: '0', PREVIEW_ORIGIN: baseURL },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const serverExit = once(server, 'exit');

    try {
      const port = await readListeningPort(server.stdout);
      await provideFixture({ apiUrl: `http://127.0.0.1:${port}`, queryDatabase: database.query });
    } finally {
      server.kill();
      await serverExit;
      await database.drop();
    }
  },
});
