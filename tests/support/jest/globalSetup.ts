import { buildTestServer, startTestServer } from '../testServer';

declare global {
  var stopTestServer: () => Promise<void>;
}

export default async function setUpTestServer(): Promise<void> {
  buildTestServer();
  globalThis.stopTestServer = await startTestServer();
}
