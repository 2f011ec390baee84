import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { PORTS } from './ports';
import { startStorageServer } from './preview/startStorageServer';
import { DEFAULT_ACCOUNTS } from './provider/accounts';
import { startProvider } from './provider/startProvider';
import { getPlaylistUrl } from './provider/urls';
import { SUBTITLE_ACCOUNTS } from './subtitles/accounts';
import { startSubtitleServer } from './subtitles/startSubtitleServer';
import { startTmdbServer } from './tmdb/startTmdbServer';

const ALL_INTERFACES = '0.0.0.0';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost'
  );
}

function printAddresses(): void {
  const lanAddress = findLanAddress();
  const providerUrl = `http://localhost:${PORTS.provider}`;
  const accountLines = DEFAULT_ACCOUNTS.flatMap((account) => [
    account.description,
    `  M3U link  ${getPlaylistUrl(providerUrl, account)}`,
    `  Login     ${providerUrl}  ${account.username}  ${account.password}`,
  ]);
  console.log(
    [
      '',
      `Browser preview    http://localhost:${PORTS.metro}`,
      `Development build  http://${lanAddress}:${PORTS.metro}`,
      `Self-test          http://localhost:${PORTS.metro}/?self-test, or the phone's developer menu`,
      '',
      ...accountLines,
      'Subtitle service',
      ...SUBTITLE_ACCOUNTS.map(
        ({ description, username, password }) =>
          `  Login     ${username}  ${password}  (${description})`
      ),
      '',
      `On a phone, replace localhost with ${lanAddress}. Ctrl-C stops everything.`,
      '',
    ].join('\n')
  );
}

function startMetro(): void {
  // Expo would look for .env in dev/, the project that it serves.
  const envPath = path.join(__dirname, '../.env');
  if (existsSync(envPath)) process.loadEnvFile(envPath);

  const expoArguments = ['start', 'dev', '--dev-client', '--port', String(PORTS.metro)];
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.dirname(__dirname),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
    stdio: 'inherit',
  });
  // The stand-in servers run in this process, so they end with Metro.
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));
}

async function main(): Promise<void> {
  await startProvider({ port: PORTS.provider, host: ALL_INTERFACES });
  await startTmdbServer({ port: PORTS.tmdb, host: ALL_INTERFACES });
  await startSubtitleServer({ port: PORTS.subtitles, host: ALL_INTERFACES });
  await startStorageServer({
    port: PORTS.previewStorage,
    allowedOrigins: [`http://localhost:${PORTS.metro}`, `http://127.0.0.1:${PORTS.metro}`],
    dataDirectory: path.join(__dirname, '.data'),
  });
  printAddresses();
  startMetro();
}

void main();
