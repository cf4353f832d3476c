import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import rootPackage from '../../package.json' with { type: 'json' };
import { waitUntil } from './waitUntil.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

/**
 * Starts the Node program of an npm script with only `environment`. npm itself is left out, so that
 * the process id and the signals are the program's own.
 */
function startScript(scriptName, { environment, commandArguments = [] }) {
  const nodeArguments = rootPackage.scripts[scriptName].split('node ')[1].split(' ');
  const child = spawn(process.execPath, [...nodeArguments, ...commandArguments], {
    cwd: ROOT_DIRECTORY,
    env: environment,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, result };
}

/** Resolves to `{ exitCode, stdout, stderr }`. */
export function runScript(scriptName, options) {
  return startScript(scriptName, options).result;
}

/** Starts one instance of `npm start`. `stop()` sends SIGTERM and resolves like `runScript`. */
export async function startServerInstance(environment) {
  const { child, output, result } = startScript('start', { environment });
  const url = await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`The server exited: ${output.stderr}`);
    return output.stdout.match(/listening at ([^"]+)/)?.[1];
  }, 'the server to listen');

  return {
    url,
    output,
    processId: child.pid,
    stop() {
      child.kill('SIGTERM');
      return result;
    },
  };
}
