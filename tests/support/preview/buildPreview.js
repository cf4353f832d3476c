import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const REPOSITORY_ROOT = path.join(import.meta.dirname, '../../..');

export const PREVIEW_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');

/** Exports the browser preview of dev/. It reaches its API through the preview server's /api path. */
export async function buildPreview() {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: path.join(REPOSITORY_ROOT, 'dev'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_PREVIEW_API_URL: '/api',
    },
  });
}
