// Starts the server, Metro for the phone and the browser preview.
import { spawn } from 'node:child_process';

import concurrently from 'concurrently';
import { lanNetwork } from 'lan-network';

const SERVER_PORT = process.env.PORT ?? '3000';

function getAppEnvironment(serverHost: string) {
  return { EXPO_PUBLIC_API_URL: `http://${serverHost}:${SERVER_PORT}`, ...process.env };
}

const { commands, result } = concurrently(
  [
    { name: 'server', command: 'npm run dev --prefix server', env: { PORT: SERVER_PORT } },
    {
      name: 'preview',
      command: 'npm run dev -w @starwend/preview',
      env: getAppEnvironment('localhost'),
    },
  ],
  { prefixColors: 'auto' },
);
// The app keeps running if the server cannot start. concurrently has printed the failure.
result.catch(() => undefined);

// Expo prints its QR code and reads key commands only if it has the terminal to itself.
const metro = spawn('npm run dev -w @starwend/mobile', {
  shell: true,
  stdio: 'inherit',
  env: getAppEnvironment((await lanNetwork({ noDhcp: true })).address),
});
metro.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
  for (const command of commands) command.kill();
});
