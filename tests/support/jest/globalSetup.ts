import { startTestServer } from '../testServer';

declare global {
  var stopTestServer: () => Promise<void>;
}

export default async function setUpTestServer(): Promise<void> {
  globalThis.stopTestServer = await startTestServer();
}
