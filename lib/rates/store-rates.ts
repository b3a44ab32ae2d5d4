import { sql } from 'drizzle-orm';

import { type ExchangeRate, exchangeRates } from '@/lib/db/schema/rates';
import type { Writer } from '@/lib/sync/writer';

/** Stores downloaded `rates` on this device, replacing those of the same currency and date. */
export async function storeRates(writer: Writer, rates: ExchangeRate[]): Promise<void> {
  await writer.db.run(sql`
    insert or replace into ${exchangeRates} (currency, date, per_usd)
    select value ->> 'currency', value ->> 'date', value ->> 'per_usd'
    from json_each(${JSON.stringify(rates)})
  `);
  writer.markTableChanged(exchangeRates);
}
