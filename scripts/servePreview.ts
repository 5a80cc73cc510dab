import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves the files of `exportDirectory` on a free loopback port until the process ends. Resolves to the URL. */
export async function servePreview(exportDirectory: string): Promise<string> {
  const serveFile = sirv(exportDirectory, {
    // Chromium requests an icon by itself and logs a 404 as a console error.
    onNoMatch: (request, response) => response.writeHead(request.url === '/favicon.ico' ? 204 : 404).end(),
  });
  const server = createServer(serveFile);
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
}
