import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import serveFiles from 'serve-handler';

/** Serves the built preview on a free port, unless `PREVIEW_URL` names one that is running. */
export async function servePreview(): Promise<{ url: string; close(): void }> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: () => undefined };

  const site = {
    public: 'dev/dist',
    etag: true,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => serveFiles(request, response, site));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  };
}

/** Playwright's global setup. Its workers read the address from the environment. */
export default async function setUp() {
  const preview = await servePreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
