import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': '*',
  'access-control-allow-headers': 'authorization, content-type',
};

/**
 * Stands in for a TLS-terminating load balancer in front of `targetUrl`. It also adds the CORS
 * headers that the browser preview needs and that a phone does not.
 */
export async function startReverseProxy(targetUrl) {
  const server = createServer((request, response) => {
    if (request.method === 'OPTIONS') return response.writeHead(204, CORS_HEADERS).end();

    const headers = { ...request.headers, 'x-forwarded-proto': 'https' };
    const options = { method: request.method, path: request.url, headers };
    const targetRequest = sendRequest(targetUrl, options, (targetResponse) => {
      response.writeHead(targetResponse.statusCode, { ...targetResponse.headers, ...CORS_HEADERS });
      targetResponse.pipe(response);
    });
    targetRequest.on('error', () => response.destroy());
    request.pipe(targetRequest);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
