/** `npm run dev`: prepares the database, then runs the API, the worker with beat, and Metro. */
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { DEFAULT_API_PORT } from '../api-url';
import {
  exitUnlessServerIsInstalled,
  getServerProgram,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
} from './server-environment';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

const apiPort = process.env.API_PORT ?? DEFAULT_API_PORT;
const metroPort = process.env.METRO_PORT ?? '8081';
const lanAddress = findLanAddress();
const apiUrl = `http://${lanAddress}:${apiPort}`;
const serverOptions = { cwd: SERVER_DIRECTORY, env: { PUBLIC_BASE_URL: apiUrl, ...process.env } };

exitUnlessServerIsInstalled();
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
const preparation = spawnSync(getServerProgram('python'), ['-m', 'dev.prepare', timeZone], {
  ...serverOptions,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

console.log(`API              ${apiUrl}`);
console.log(`Dev inbox        ${apiUrl}/dev/inbox`);
console.log(`Phone            http://${lanAddress}:${metroPort} (open in the development build)`);
console.log(`Browser preview  http://localhost:${metroPort}\n`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `.venv/bin/flask --app dev.wsgi run --reload --host 0.0.0.0 --port ${apiPort}`,
      ...serverOptions,
    },
    {
      name: 'worker',
      command: '.venv/bin/celery --quiet --app dev.wsgi:celery worker --beat --pool threads',
      ...serverOptions,
    },
    {
      name: 'metro',
      command: `expo start dev --dev-client --port ${metroPort}`,
      cwd: PROJECT_DIRECTORY,
      env: { EXPO_PUBLIC_API_PORT: apiPort },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
result.catch(() => process.exit(1));
