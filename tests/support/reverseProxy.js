import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';

/** Forwards `request` to `path` on `targetUrl`, as a proxy that terminates TLS would. */
export function forwardRequest(request, response, { targetUrl, path = request.url }) {
  const headers = { ...request.headers, 'x-forwarded-proto': 'https' };
  const options = { method: request.method, path, headers };
  const targetRequest = sendRequest(targetUrl, options, (targetResponse) => {
    response.writeHead(targetResponse.statusCode, targetResponse.headers);
    targetResponse.pipe(response);
  });
  targetRequest.on('error', () => response.destroy());
  request.pipe(targetRequest);
}

/** Stands in for a load balancer in front of `targetUrl`. */
export async function startReverseProxy(targetUrl) {
  const server = createServer((request, response) =>
    forwardRequest(request, response, { targetUrl }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
