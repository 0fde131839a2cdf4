// Starts Metro for the phone, the browser preview and the server.
import { concurrently } from 'concurrently';
import { lanNetworkSync } from 'lan-network';

const SERVER_PORT = process.env.PORT ?? '3000';

function getAppEnvironment(serverHost: string) {
  return { EXPO_PUBLIC_API_URL: `http://${serverHost}:${SERVER_PORT}`, ...process.env };
}

const { commands, result } = concurrently(
  [
    {
      name: 'phone',
      command: 'npm run dev -w @starwend/mobile',
      env: getAppEnvironment(lanNetworkSync({ noDhcp: true }).address),
      // Expo prints its QR code and reads key commands only if it has the terminal itself.
      raw: true,
    },
    {
      name: 'preview',
      command: 'npm run dev -w @starwend/preview',
      env: getAppEnvironment('localhost'),
    },
    { name: 'server', command: 'npm run dev --prefix server', env: { PORT: SERVER_PORT } },
  ],
  { prefixColors: 'auto' },
);

// Expo consumes Ctrl+C, so its exit ends the other commands. The server's exit ends nothing.
const [phoneCommand, ...otherCommands] = commands;
phoneCommand?.close.subscribe(({ exitCode }) => {
  if (typeof exitCode === 'number') process.exitCode = exitCode;
  for (const command of otherCommands) command.kill();
});

// concurrently has already printed each failure.
result.catch(() => undefined);
