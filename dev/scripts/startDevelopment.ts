// Starts the development server, Metro for the phone and the browser preview.
import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { concurrently } from 'concurrently';
import getPort from 'get-port';

const {
  PORT = '8080',
  METRO_PORT = '8081',
  PREVIEW_PORT = '8082',
  // A phone reaches the server over the local network.
  HOST = '0.0.0.0',
  DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/zhenhao_dev',
} = process.env;

const isLoopbackOnly = ['127.0.0.1', 'localhost', '::1'].includes(HOST);

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function checkGo(): void {
  if (spawnSync('go', ['version']).error) {
    exitWithMessage('Go is not on PATH. Install Go 1.26 from https://go.dev/dl/.');
  }
}

async function checkPostgres(): Promise<void> {
  // The server itself validates a Unix socket or keyword/value address.
  if (!URL.canParse(DATABASE_URL)) return;
  const { hostname, port } = new URL(DATABASE_URL);
  if (!hostname) return;
  const socket = connect(Number(port || 5432), hostname);
  await once(socket, 'connect').catch(() =>
    exitWithMessage(
      `PostgreSQL does not answer at ${hostname}:${port || 5432}. Start it, or set DATABASE_URL.`,
    ),
  );
  socket.destroy();
}

async function checkPorts(): Promise<void> {
  for (const [name, port] of Object.entries({ PORT, METRO_PORT, PREVIEW_PORT })) {
    if ((await getPort({ port: Number(port) })) !== Number(port)) {
      exitWithMessage(`Port ${port} is in use. Stop its process, or set ${name} to a free port.`);
    }
  }
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanAddress?.address ?? 'localhost';
}

async function printUrlsWhenReady(): Promise<void> {
  while (!(await fetch(`http://127.0.0.1:${PORT}/readyz`).catch(() => null))?.ok) await sleep(500);
  // On a first start the seeded jobs fill the log right after this.
  await sleep(3000);
  console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  Phone            exp://${isLoopbackOnly ? 'localhost' : getLanAddress()}:${METRO_PORT}
  API              http://localhost:${PORT}

  Test logins (the code appears in the preview and in this log)
    13800000001 resident   13800000002 product manager   13800000003 merchant
    13800000004 rider      13800000009 moderator
`);
}

async function startDevelopment(): Promise<void> {
  checkGo();
  await checkPostgres();
  await checkPorts();
  execFileSync('node', ['dev/scripts/composePictures.mjs'], { stdio: 'inherit' });

  const expoEnvironment = {
    PORT,
    EXPO_PUBLIC_API_PORT: PORT,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const { result } = concurrently(
    [
      { name: 'server', command: 'go -C server run ./dev', env: { HOST, PORT, DATABASE_URL } },
      {
        name: 'phone',
        command: `expo start --host ${isLoopbackOnly ? 'localhost' : 'lan'} --port ${METRO_PORT}`,
        env: expoEnvironment,
      },
      {
        name: 'preview',
        command: `expo start --host localhost --port ${PREVIEW_PORT} dev/preview`,
        env: expoEnvironment,
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  void printUrlsWhenReady();
  process.exit(await result.then(() => 0).catch(() => 1));
}

void startDevelopment();
