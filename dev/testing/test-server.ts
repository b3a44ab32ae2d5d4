import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import axios from 'axios';

import { getServerProgram, SERVER_DIRECTORY } from '../scripts/server-environment';

export interface TestAccount {
  id: string;
  email: string;
  code: string;
}

export interface AccountOptions {
  plan?: 'free' | 'paid';
  has_demo_data?: boolean;
  /** The instant around which demo data is generated. */
  now?: string;
  time_zone?: string;
  region?: string;
  currency?: string;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  createAccount(options?: AccountOptions): Promise<TestAccount>;
  stop(): Promise<void>;
}

/** Starts the real server on a free port, with a PostgreSQL database of its own. */
export async function startTestServer(
  serverArguments: string[] = [],
  environment: Record<string, string> = {},
): Promise<TestServer> {
  const child = spawn(
    getServerProgram('python'),
    ['-m', 'dev.temporary_server', ...serverArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...environment },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  const [firstLine] = await Promise.race([once(createInterface(child.stdout), 'line'), exit]);
  const [url, databaseUrl] = String(firstLine).match(/\S+:\/\/\S+/g) ?? [];
  if (!url || !databaseUrl) {
    throw new Error('dev.temporary_server did not print its URLs; see its output above');
  }

  return {
    url,
    databaseUrl,
    async createAccount(options) {
      const body = { time_zone: 'America/New_York', ...options };
      return (await axios.post<TestAccount>(`${url}/dev/accounts`, body)).data;
    },
    async stop() {
      child.kill();
      await exit;
    },
  };
}
