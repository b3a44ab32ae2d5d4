import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Contact } from '@/lib/ports/address-book';

import type { Client } from './clients';

/** The client fields that follow a linked contact. */
export type SharedFields = Pick<Client, 'name' | 'phones' | 'email' | 'birthday'>;

/**
 * Local only, because phone contact ids differ between devices. Each side is compared with its
 * own snapshot, so only changes cross over.
 */
export const contactLinks = sqliteTable(
  'contact_links',
  {
    source: text({ enum: ['phone', 'google'] }).notNull(),
    contact_id: text().notNull(),
    client_id: text().notNull(),
    /** Null until this device has read a Google contact that another device linked. */
    contact_snapshot: text({ mode: 'json' }).$type<Contact>(),
    client_snapshot: text({ mode: 'json' }).$type<SharedFields>().notNull(),
    /** The client's updated_at when its changes were last written to the contact. */
    client_updated_at: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.source, table.contact_id] }),
    index('contact_links_client').on(table.client_id, table.source),
  ],
);

export type ContactLink = typeof contactLinks.$inferSelect;
export type ContactSource = ContactLink['source'];
