import { afterAll } from 'vitest';
import { startTestServer, type TestServerOptions } from '../support/server';

/** Await it at the top of a test file. The server stops after the file's last test. */
export async function serverPerFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
