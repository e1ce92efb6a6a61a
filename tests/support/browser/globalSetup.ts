import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import getPort from 'get-port';
import sirv from 'sirv';

import { buildTestServer } from '../testServer';

const EXPORT_DIRECTORY = path.resolve('artifacts/preview');

function exportPreview(): void {
  const options = ['--no-minify', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY];
  execFileSync('npx', ['expo', 'export', ...options, 'dev/preview'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Exports and serves the preview, builds the server, and returns the teardown. */
export default async function setUpBrowserTests() {
  execFileSync('node', ['dev/scripts/composePictures.mjs']);
  if (!process.env.REUSE_PREVIEW_EXPORT) exportPreview();
  buildTestServer();

  const port = await getPort();
  const previewServer = createServer(sirv(EXPORT_DIRECTORY, { single: true }));
  await once(previewServer.listen(port, '127.0.0.1'), 'listening');
  process.env.TEST_PREVIEW_URL = `http://127.0.0.1:${port}`;

  return () => void previewServer.close();
}
