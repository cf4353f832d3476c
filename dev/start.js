// Starts the development API and Expo. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));

const apiPort = process.env.PORT ?? '3000';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function startNode(nodeArguments, defaultEnvironment) {
  return spawn(process.execPath, nodeArguments, {
    cwd: import.meta.dirname,
    env: { ...defaultEnvironment, ...process.env },
    stdio: 'inherit',
  });
}

const childProcesses = [
  // A phone reaches the API over the local network, as it reaches Expo.
  startNode(['api/main.js'], { HOST: '0.0.0.0', PORT: apiPort }),
  startNode([EXPO_CLI_PATH, 'start', '--go', ...process.argv.slice(2)], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_PREVIEW_API_URL: `http://localhost:${apiPort}`,
    EXPO_PUBLIC_PHONE_API_URL: `http://${findLanAddress() ?? 'localhost'}:${apiPort}`,
  }),
];

function stopChildProcesses() {
  childProcesses.forEach((childProcess) => childProcess.kill());
}

for (const childProcess of childProcesses) {
  childProcess.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildProcesses();
  });
}
process.on('SIGINT', stopChildProcesses);
process.on('SIGTERM', stopChildProcesses);
