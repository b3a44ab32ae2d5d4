import { randomUUID } from 'node:crypto';

import type { User } from '@/lib/api/types';
import { type Profile, profiles } from '@/lib/db/schema/profiles';
import { syncOps, syncState } from '@/lib/db/schema/sync';
import type { DatabaseFiles } from '@/lib/ports/sqlite';
import { openStore, type Store } from '@/lib/sync/store';

import { memoryDatabaseFiles } from './node-sqlite';

export const TEST_USER: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'owner@example.com',
  plan: 'paid',
  plan_expires_at: null,
  telegram_bot_linked: false,
  booking_slug: 'owner',
};

export interface TestStoreOptions {
  user?: Partial<User>;
  profile?: Partial<Profile>;
  getDeviceTime?: () => number;
  databaseFiles?: DatabaseFiles;
}

/** Opens a real SQLite database with a profile, as after a first sync. */
export async function openTestStore(options: TestStoreOptions = {}): Promise<Store> {
  const store = await openStore({
    user: { ...TEST_USER, ...options.user },
    databaseFiles: options.databaseFiles ?? memoryDatabaseFiles,
    generateId: randomUUID,
    getDeviceTime: options.getDeviceTime,
  });
  await store.write(async (writer) => {
    await writer.insertRow(profiles, {
      id: store.userId,
      time_zone: 'UTC',
      region: 'US',
      locale: 'en-US',
      base_currency: 'USD',
      ...options.profile,
    });
    await writer.db.delete(syncOps);
    await writer.db.update(syncState).set({ last_synced_at: writer.now });
  });
  return store;
}
