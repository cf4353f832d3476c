// Exports the production app for iOS and Android, then checks its size and its sources.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const SIZE_BUDGET_BYTES = 4_295_000;
const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const APP_DIRECTORY = path.join(import.meta.dirname, '..');
// Source map paths start at the repository root.
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(dev|tests|benchmarks|server)\//;

const resolveOutputPath = (relativePath) => path.join(APP_DIRECTORY, 'dist', relativePath);
const readOutputJson = (relativePath) => JSON.parse(readFileSync(resolveOutputPath(relativePath)));
const getOutputSize = (relativePath) => statSync(resolveOutputPath(relativePath)).size;
const formatNumber = (value) => value.toLocaleString('en');

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function checkSize(platform, { bundle, assets }) {
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  const assetBytes = assetPaths.reduce((total, assetPath) => total + getOutputSize(assetPath), 0);
  const bytecodeBytes = getOutputSize(bundle);
  const totalBytes = bytecodeBytes + assetBytes;
  console.log(
    `${platform}: ${formatNumber(bytecodeBytes)} bytes of bytecode + ${formatNumber(assetBytes)} of assets = ` +
      `${formatNumber(totalBytes)} (budget ${formatNumber(SIZE_BUDGET_BYTES)})`,
  );
  if (totalBytes > SIZE_BUDGET_BYTES) reportFailure(`${platform} exceeds the size budget`);
}

function checkSources(platform, { bundle }) {
  const { sources } = readOutputJson(`${bundle}.map`);
  if (!sources.includes('/mobile/index.js'))
    reportFailure(`${platform} source map has no /mobile/index.js`);
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));
  forbiddenSources.forEach((source) => reportFailure(`${platform} bundle contains ${source}`));
  console.log(
    `${platform}: ${forbiddenSources.length} of ${sources.length} sources are from dev/, tests/, benchmarks/ or server/`,
  );
}

if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  console.error('Set EXPO_PUBLIC_API_URL to the https:// address of the API.');
  process.exit(1);
}

execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--clear', '--source-maps'], {
  cwd: APP_DIRECTORY,
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, ''),
  },
  stdio: 'inherit',
});

for (const [platform, files] of Object.entries(readOutputJson('metadata.json').fileMetadata)) {
  checkSize(platform, files);
  checkSources(platform, files);
}
