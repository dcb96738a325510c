import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { exportPreview } from '../scripts/preview-project';

const EXPORT_DIRECTORY = path.join(__dirname, '../dist');
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

export interface PreviewServer {
  url: string;
  close(): void;
}

/** Serves an exported preview on the loopback interface. A path that is not a file gets index.html. */
export async function serveDirectory(directory: string, port = 0): Promise<PreviewServer> {
  const server = createServer((request, response) => {
    const requestedPath = path.join(directory, new URL(request.url ?? '/', 'http://localhost').pathname);
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(directory, 'index.html');
    response.writeHead(200, {
      'Content-Type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
      'Cache-Control': isFile ? 'max-age=3600' : 'no-cache',
    });
    createReadStream(filePath).pipe(response);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  // A TCP listener's address is always an AddressInfo.
  const address = server.address() as AddressInfo;
  return { url: `http://localhost:${address.port}`, close: () => server.close().closeAllConnections() };
}

/** Exports the preview and serves it. */
export async function servePreview(port = 0): Promise<PreviewServer> {
  await exportPreview(EXPORT_DIRECTORY);
  return serveDirectory(EXPORT_DIRECTORY, port);
}
