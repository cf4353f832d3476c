export function createCoachService({ sendRequest }) {
  return { requestReply: (request) => sendRequest('POST', '/coach/messages', request) };
}
