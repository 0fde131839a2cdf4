import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { expect, onTestFinished } from 'vitest';

import { createApiClient } from './api-client.js';
import { HMAC_SECRET } from './fixtures.js';
import { createTestDatabase } from './test-server.js';

export async function createProductionEnvironment(llmBaseUrl: string) {
  return {
    DATABASE_URL: (await createTestDatabase()).url,
    LLM_BASE_URL: llmBaseUrl,
    LLM_MODEL: 'test-model',
    RATE_LIMIT_HMAC_SECRET: HMAC_SECRET,
  };
}

/** Runs an entry point as a child process, with no variables but `environment`. */
export function spawnEntryPoint(entryPath: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: new URL('../..', import.meta.url),
    env: { PORT: '0', ...environment },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });

  const outputLines: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => outputLines.push(line));
  }

  async function waitForLogEntry(message: string) {
    await expect.poll(() => outputLines.join('\n')).toContain(message);
    return outputLines.map((line) => JSON.parse(line)).find(({ msg }) => msg === message);
  }

  return { child, exitCode, outputLines, waitForLogEntry };
}

export async function startServerProcess(entryPath: string, environment: NodeJS.ProcessEnv) {
  const serverProcess = spawnEntryPoint(entryPath, environment);
  const { port } = await serverProcess.waitForLogEntry('Server listening');
  return { ...serverProcess, ...createApiClient(port) };
}
