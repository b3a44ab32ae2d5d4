import type { Table } from 'drizzle-orm';

import type { User } from '@/lib/api/types';
import { type Db, openDatabase } from '@/lib/db/database';
import type { Unsubscribe } from '@/lib/ports/background';
import type { DatabaseFiles } from '@/lib/ports/sqlite';

import { ChangeSet } from './change-set';
import { estimateServerTime, getSyncState, initializeSyncState } from './sync-state';
import { Writer } from './writer';

export interface StoreChange {
  tables: ReadonlySet<Table>;
  origin: 'write' | 'sync';
}

type TransactionCallback<Result> = (db: Db, changes: ChangeSet) => Promise<Result>;

/** One user's local database. */
export interface Store {
  userId: string;
  /** For reads outside a transaction. */
  db: Db;
  /** The device clock, in epoch milliseconds. */
  getDeviceTime: () => number;
  /** Runs `callback` in one transaction. Inside it, read through `writer.db`. */
  write<Result>(callback: (writer: Writer) => Promise<Result>): Promise<Result>;
  /** Runs a transaction of the sync engine, which queues no op. */
  runSyncTransaction<Result>(callback: TransactionCallback<Result>): Promise<Result>;
  subscribe(listener: (change: StoreChange) => void): Unsubscribe;
  close(): Promise<void>;
}

interface StoreOptions {
  user: User;
  databaseFiles: DatabaseFiles;
  generateId: () => string;
  getDeviceTime?: () => number;
}

export function getDatabaseFileName(userId: string): string {
  return `${userId}.db`;
}

export async function openStore(options: StoreOptions): Promise<Store> {
  const { user, generateId, getDeviceTime = () => Date.now() } = options;
  const database = await openDatabase(options.databaseFiles, getDatabaseFileName(user.id));
  await initializeSyncState(database.db, user);
  const listeners = new Set<(change: StoreChange) => void>();

  async function commit<Result>(
    origin: StoreChange['origin'],
    callback: TransactionCallback<Result>,
  ): Promise<Result> {
    const changes = new ChangeSet();
    const result = await database.runTransaction((db) => callback(db, changes));
    listeners.forEach((listener) => listener({ tables: changes.tables, origin }));
    return result;
  }

  return {
    userId: user.id,
    db: database.db,
    getDeviceTime,
    write: (callback) =>
      commit('write', async (db, changes) => {
        const now = estimateServerTime(await getSyncState(db), getDeviceTime());
        const result = await callback(new Writer(db, changes, now, generateId));
        await changes.refreshDerivedRows(db);
        await changes.finalizeDerivedRows(db);
        return result;
      }),
    runSyncTransaction: (callback) => commit('sync', callback),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: database.close,
  };
}
