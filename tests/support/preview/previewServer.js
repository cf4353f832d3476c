import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';

import { PREVIEW_DIRECTORY } from './buildPreview.js';

const API_PREFIX = '/api';

/** Forwards a request as a proxy that terminates TLS would. */
function forwardRequest(request, response, apiUrl) {
  const options = {
    method: request.method,
    headers: { ...request.headers, 'x-forwarded-proto': 'https' },
  };
  const apiRequest = http.request(
    apiUrl + request.url.slice(API_PREFIX.length),
    options,
    (apiResponse) => {
      response.writeHead(apiResponse.statusCode, apiResponse.headers);
      apiResponse.pipe(response);
    },
  );
  request.pipe(apiRequest).on('error', () => response.writeHead(502).end());
}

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
    if (request.url.startsWith(`${API_PREFIX}/`)) forwardRequest(request, response, apiUrl);
    else sendFile(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function stopServer() {
    server.close();
    server.closeAllConnections();
  }

  return { url: `http://127.0.0.1:${server.address().port}`, stopServer };
}
