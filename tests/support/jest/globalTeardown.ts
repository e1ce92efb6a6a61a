export default function tearDownTestServer(): Promise<void> {
  return globalThis.stopTestServer();
}
