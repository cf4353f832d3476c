import { sleep } from './virtualTime.js';

const DELIVERY_WEIGHTS = Object.entries({
  intact: 86,
  lostRequest: 3,
  lostResponse: 5,
  truncatedResponse: 2,
  gatewayError: 2,
  lateRequest: 2,
});
// Longer than the app's request timeout.
const LATE_REQUEST_DELAY_MS = 20_000;

/** The connection of one phone. `exchanges` lists the requests that the server has answered. */
export function createTransport({ server, random, logEvent }) {
  const transport = { isReliable: true, exchanges: [], fetchResponse };
  const waitForLatency = () => sleep(random.getInteger(10, random.pickItem([100, 100, 3000])));

  async function exchangeRequest(url, options) {
    const delivery = transport.isReliable ? 'intact' : random.pickWeightedItem(DELIVERY_WEIGHTS);
    if (delivery !== 'intact') logEvent(delivery, `${options.method} ${url}`);

    await (delivery === 'lateRequest' ? sleep(LATE_REQUEST_DELAY_MS) : waitForLatency());
    if (delivery === 'lostRequest') throw new TypeError('Network request failed');
    const { status, text } = await server.handleRequest(url, options);
    transport.exchanges.push({ url, body: options.body, status });

    await waitForLatency();
    if (delivery === 'lostResponse') throw new TypeError('Network request failed');
    if (delivery === 'gatewayError') return { status: 502, text: async () => 'Bad Gateway' };
    const receivedText = delivery === 'truncatedResponse' ? text.slice(0, -1) : text;
    return { status, text: async () => receivedText };
  }

  function fetchResponse(url, options) {
    return new Promise((resolve, reject) => {
      options.signal.addEventListener('abort', () => reject(options.signal.reason));
      exchangeRequest(url, options).then(resolve, reject);
    });
  }

  return transport;
}
