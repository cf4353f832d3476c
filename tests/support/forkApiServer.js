import { fork } from 'node:child_process';
import { once } from 'node:events';

// Relative to the repository root, where the test commands run. Jest has no `import.meta`.
const SERVER_ENTRY_PATH = 'tests/support/serverProcess.js';

/** Starts the in-memory API in a process of its own. */
export async function forkApiServer(serverArguments = []) {
  const serverProcess = fork(SERVER_ENTRY_PATH, serverArguments, { execArgv: [] });
  const [{ url }] = await once(serverProcess, 'message');
  return { url, stopServer: () => serverProcess.disconnect() };
}
