import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

/** Serves the files of `exportDirectory` on a free loopback port until the process ends. Resolves to the URL. */
export async function servePreview(exportDirectory: string): Promise<string> {
  const filePaths = new Set(
    readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' }).map((name) =>
      path.join(exportDirectory, name),
    ),
  );
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const filePath = path.join(exportDirectory, pathname === '/' ? 'index.html' : decodeURI(pathname));
    if (!filePaths.has(filePath)) {
      // Chromium requests an icon by itself and logs a 404 as a console error.
      response.writeHead(pathname === '/favicon.ico' ? 204 : 404).end();
      return;
    }
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(200, { 'Content-Type': contentType }).end(readFileSync(filePath));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
}
