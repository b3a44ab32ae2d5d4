/**
 * Runs one transaction on the database in a directory, and sends itself SIGKILL at its commit.
 * Usage: killed-app.ts <KilledAppOptions as JSON>
 */
import { randomUUID } from 'node:crypto';

import type { DatabaseFiles } from '@/lib/ports/sqlite';
import { applyPage } from '@/lib/sync/pull';
import { openStore } from '@/lib/sync/store';
import type { PullResponse } from '@/lib/sync/transport';

import { createDiskDatabaseFiles } from './node-sqlite';
import { createTrades } from './stock-fixture';
import { TEST_USER } from './test-store';

interface KilledAppOptions {
  directory: string;
  killPoint: 'beforeCommit' | 'afterCommit';
  /** With neither `purchase` nor `page`, the transaction is the first pending migration. */
  purchase?: { productId: string; accountId: string };
  page?: PullResponse;
}

async function runApp({ directory, killPoint, purchase, page }: KilledAppOptions): Promise<void> {
  let killsAtCommit = !purchase && !page;
  const files = createDiskDatabaseFiles(directory);
  const open: DatabaseFiles['open'] = async (fileName) => {
    const connection = await files.open(fileName);
    // A small cache makes SQLite write uncommitted pages to the file.
    await connection.runStatement('PRAGMA cache_size = 1', []);
    return {
      ...connection,
      async runStatement(statement, parameters) {
        if (killsAtCommit && statement === 'commit') {
          if (killPoint === 'afterCommit') await connection.runStatement(statement, parameters);
          process.kill(process.pid, 'SIGKILL');
        }
        return connection.runStatement(statement, parameters);
      },
    };
  };

  const databaseFiles = { ...files, open };
  const store = await openStore({ user: TEST_USER, databaseFiles, generateId: randomUUID });
  killsAtCommit = true;
  if (page) await applyPage(store, page);
  if (purchase) {
    await createTrades(store, purchase.productId, purchase.accountId).savePurchase('2', 500);
  }
}

void runApp(JSON.parse(String(process.argv[2])) as KilledAppOptions);
