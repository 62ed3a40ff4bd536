import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves the output of `npm run export:preview` until the process exits, and returns its URL. */
export async function startPreviewServer(): Promise<string> {
  const server = createServer(sirv('dev/dist', { single: true, dev: true }));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
