import { AppError } from './appError.js';

const REQUEST_TIMEOUT_MS = 15000;

/** Returns `sendRequest(method, path, { body, sessionToken })`, which resolves to the parsed body. */
export function createApiClient({ apiUrl, network }) {
  async function fetchJson(path, options) {
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await network.fetch(apiUrl + path, {
        ...options,
        signal: abortController.signal,
      });
      const text = await response.text();
      const hasBody = ![202, 204].includes(response.status);
      return { status: response.status, payload: hasBody ? JSON.parse(text) : null };
    } catch (error) {
      throw new AppError('offline', { cause: error });
    } finally {
      clearTimeout(timer);
    }
  }

  return async function sendRequest(method, path, { body, sessionToken } = {}) {
    const headers = {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
    };
    const { status, payload } = await fetchJson(path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    if (status < 300) return payload;
    // An error without our envelope comes from a proxy or a captive portal.
    if (status >= 500 || !payload?.error?.code) {
      throw new AppError(
        payload?.error?.code === 'billing_unavailable' ? 'billing_unavailable' : 'offline',
      );
    }
    throw new AppError(payload.error.code, { field: payload.error.field, status });
  };
}
