import { existsSync } from 'node:fs';

import { defineConfig } from 'vitest/config';

const envFileUrl = new URL('.env', import.meta.url);
if (existsSync(envFileUrl)) process.loadEnvFile(envFileUrl);

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Tests create databases and start processes.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 10 } },
    unstubEnvs: true,
  },
});
