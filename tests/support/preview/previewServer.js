import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';

import { forwardRequest } from '../reverseProxy.js';
import { PREVIEW_DIRECTORY } from './buildPreview.js';

const API_PREFIX = '/api';

function sendFile(request, response) {
  const { pathname } = new URL(request.url, 'http://localhost');
  readFile(path.join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : pathname)).then(
    (content) => response.end(content),
    () => response.writeHead(404).end(),
  );
}

/** Serves the built preview, with the API at `apiUrl` under /api. */
export async function startPreviewServer(apiUrl) {
  const server = http.createServer((request, response) => {
    if (!request.url.startsWith(`${API_PREFIX}/`)) return sendFile(request, response);
    forwardRequest(request, response, {
      targetUrl: apiUrl,
      path: request.url.slice(API_PREFIX.length),
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function stopServer() {
    server.close();
    server.closeAllConnections();
  }

  return { url: `http://127.0.0.1:${server.address().port}`, stopServer };
}
