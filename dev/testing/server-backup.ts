import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { getServerProgram, SERVER_DIRECTORY } from '../scripts/server-environment';
import type { TestServer } from './test-server';

const runProgram = promisify(execFile);

interface ServerBackup {
  restore(): Promise<void>;
}

/** Uses the commands of docs/deployment.md, except that the database is emptied in place. */
export async function backUpServer({ databaseUrl }: TestServer): Promise<ServerBackup> {
  const directory = mkdtempSync(path.join(tmpdir(), 'tallyday-backup-'));
  const dumpPath = path.join(directory, 'tallyday.dump');
  await runProgram('pg_dump', ['--format', 'custom', '--file', dumpPath, databaseUrl]);
  return {
    async restore() {
      await runProgram('pg_restore', ['--clean', '--no-owner', '--dbname', databaseUrl, dumpPath]);
      await runProgram(
        getServerProgram('flask'),
        ['--app', 'dev.wsgi', 'sync', 'advance-revisions'],
        {
          cwd: SERVER_DIRECTORY,
          env: { ...process.env, DATABASE_URL: databaseUrl },
        },
      );
      rmSync(directory, { recursive: true });
    },
  };
}
