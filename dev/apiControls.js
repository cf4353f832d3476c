/** A client for the development API's control routes. */
export function createApiControls(apiUrl) {
  async function sendRequest(method, path, body) {
    const response = await fetch(`${apiUrl}/dev${path}`, {
      method,
      headers: body && { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} /dev${path} answered ${response.status}`);
    return response.status === 204 ? null : response.json();
  }

  return {
    fetchMail: async () => (await sendRequest('GET', '/mail')).messages,
    fetchClockOffsetMs: async () => (await sendRequest('GET', '/clock')).offsetMs,
    setClockOffsetMs: (offsetMs) => sendRequest('PUT', '/clock', { offsetMs }),
    updateEntitlement: (userId, changes) => sendRequest('PUT', `/entitlements/${userId}`, changes),
  };
}
