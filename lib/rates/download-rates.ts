import { union, without } from 'es-toolkit';

import type { ApiSchemas } from '@/lib/api/types';
import { type RateDownload, rateDownloads } from '@/lib/db/schema/rates';
import { CURRENCY_TABLES, listUsedCurrencies } from '@/lib/finance/currencies';
import { findEarliestDate } from '@/lib/finance/earliest-date';
import { ALL_TIME } from '@/lib/finance/period';
import { addMinutes } from '@/lib/time/instant';
import { addDays, type PlainDate } from '@/lib/time/plain-date';
import type { Workspace, WorkspaceJob } from '@/lib/workspace/types';

import { REFERENCE_CURRENCY } from './rate-lookup';
import { storeRates } from './store-rates';

const REFRESH_INTERVAL_MIN = 60;

/** What an open editor or report needs beyond the stored rows. */
interface RateNeeds {
  currencies?: string[];
  date?: PlainDate;
  /** Downloads everything again, even if the last download was recent. */
  isForced?: boolean;
}

async function downloadCurrency({ api, store }: Workspace, request: RateDownload): Promise<void> {
  const { currency, resume_date: date } = request;
  const params = { currency, date, end_date: ALL_TIME.endDate };
  const { rates } = (await api.get<ApiSchemas['RatesResponse']>('/rates', { params })).data;
  const [firstRate, lastRate] = [rates.at(0), rates.at(-1)];
  if (!firstRate || !lastRate) return;

  // The server may receive older history later, so an uncovered start date is requested again.
  const download = { ...request, resume_date: firstRate.date <= date ? lastRate.date : date };
  await store.write(async (writer) => {
    await storeRates(writer, rates);
    await writer.db
      .insert(rateDownloads)
      .values(download)
      .onConflictDoUpdate({ target: rateDownloads.currency, set: download });
  });
}

/** Downloads each currency in use from the earliest date in use, and afterwards only newer rates. */
export async function downloadRates(workspace: Workspace, needs: RateNeeds = {}): Promise<void> {
  const { db, getDeviceTime } = workspace.store;
  const currencies = union(await listUsedCurrencies(db), needs.currencies ?? []);
  if (currencies.length < 2) return;
  const now = new Date(getDeviceTime()).toISOString();
  // In some time zones, today is the day before the UTC date.
  const yesterday = addDays(now.slice(0, 10), -1);
  const neededDate = needs.date && needs.date < yesterday ? needs.date : yesterday;
  const startDate = await findEarliestDate(db, neededDate);
  const downloads = needs.isForced ? [] : await db.select().from(rateDownloads);

  for (const currency of without(currencies, REFERENCE_CURRENCY)) {
    const previous = downloads.find(
      (download) => download.currency === currency && download.requested_start_date <= startDate,
    );
    if (previous && now < addMinutes(previous.requested_at, REFRESH_INTERVAL_MIN)) continue;
    const dates = previous ?? { requested_start_date: startDate, resume_date: startDate };
    await downloadCurrency(workspace, { ...dates, currency, requested_at: now });
  }
}

export const rateDownloadJob: WorkspaceJob = { tables: CURRENCY_TABLES, run: downloadRates };
