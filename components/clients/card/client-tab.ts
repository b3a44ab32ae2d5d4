import type { Table } from 'drizzle-orm';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import type { Db } from '@/lib/db/database';
import type { Client } from '@/lib/db/schema/clients';

export interface ClientTab {
  labelKey: ParseKeys;
  /** The source tables of `countItems`. */
  tables: Table[];
  countItems: (db: Db, clientId: string) => Promise<number>;
  /** Rendered inside the card's scroll view. */
  Content: ComponentType<{ client: Client }>;
}
