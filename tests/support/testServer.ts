import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';

const SERVER_DIRECTORY = path.resolve('server');
const SERVER_BINARY = path.join(SERVER_DIRECTORY, 'bin/dev');
const LOG_DIRECTORY = path.resolve('artifacts/test-servers');
const STARTUP_TIMEOUT_MS = 180_000;

/** A database of its own, on the PostgreSQL server that DATABASE_URL names. */
function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432');
  url.pathname = `/zhenhao_test_${randomBytes(6).toString('hex')}`;
  return url.href;
}

async function waitUntilReady(apiUrl: string, logPath: string, hasExited: () => boolean) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!hasExited() && Date.now() < deadline) {
    const response = await fetch(`${apiUrl}/readyz`).catch(() => null);
    if (response?.ok) return;
    await sleep(100);
  }
  throw new Error(`${apiUrl} did not become ready:\n${readFileSync(logPath, 'utf8')}`);
}

/** Builds the binary that `startTestServer` runs, and removes the previous run's logs. */
export function buildTestServer(): void {
  // `go run` does not forward SIGTERM, on which the server drops its database.
  execFileSync('go', ['build', '-o', SERVER_BINARY, './dev'], { cwd: SERVER_DIRECTORY });
  rmSync(LOG_DIRECTORY, { recursive: true, force: true });
  mkdirSync(LOG_DIRECTORY, { recursive: true });
}

/**
 * Starts the development server on a free port with a fresh database, and publishes its address as
 * TEST_API_URL. If that is already set, the tests use that server. Returns the stop function.
 */
export async function startTestServer(): Promise<() => Promise<void>> {
  if (process.env.TEST_API_URL) return async () => {};

  const port = await getPort();
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'zhenhao-test-'));
  const logPath = path.join(LOG_DIRECTORY, `${port}.log`);
  const logFile = openSync(logPath, 'w');
  const server = spawn(SERVER_BINARY, {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', logFile, logFile],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(port),
      DATABASE_URL: createDatabaseUrl(),
      DATA_DIRECTORY: dataDirectory,
      DROP_DATABASE_ON_EXIT: 'true',
    },
  });
  const exit = once(server, 'exit');
  // Also covers a test runner that exits without its teardown.
  process.once('exit', () => server.kill('SIGTERM'));

  const apiUrl = `http://127.0.0.1:${port}`;
  await waitUntilReady(apiUrl, logPath, () => server.exitCode !== null);
  process.env.TEST_API_URL = apiUrl;

  return async () => {
    server.kill('SIGTERM');
    await exit;
    rmSync(dataDirectory, { recursive: true, force: true });
  };
}
