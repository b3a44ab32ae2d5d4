import { sumBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { loadConverter } from '@/lib/rates/converter';
import type { PlainDate } from '@/lib/time/plain-date';

/** A balance over a period: opening + increase − decrease = closing. */
export interface RollForward {
  currency: string;
  openingMinor: number;
  increaseMinor: number;
  decreaseMinor: number;
  closingMinor: number;
}

/**
 * Returns a function that converts a roll-forward at the rate of `date`, or returns it unchanged
 * when a rate is missing. It converts running totals, so rounding cannot break the equation or
 * turn a zero balance into a nonzero one.
 */
export async function loadRollForwardConverter(
  db: Db,
  baseCurrency: string,
  date: PlainDate,
): Promise<(amounts: RollForward) => RollForward> {
  const convert = await loadConverter(db, baseCurrency, { startDate: date, endDate: date });
  return (amounts) => {
    const { currency } = amounts;
    const openingMinor = convert(amounts.openingMinor, currency, date);
    const subtotalMinor = convert(amounts.openingMinor + amounts.increaseMinor, currency, date);
    const closingMinor = convert(amounts.closingMinor, currency, date);
    if (openingMinor === null || subtotalMinor === null || closingMinor === null) return amounts;
    return {
      currency: baseCurrency,
      openingMinor,
      increaseMinor: subtotalMinor - openingMinor,
      decreaseMinor: subtotalMinor - closingMinor,
      closingMinor,
    };
  };
}

/** Sums the `rows` that are in `currency`. */
export function sumRollForwards(rows: RollForward[], currency: string): RollForward {
  const matchingRows = rows.filter((row) => row.currency === currency);
  return {
    currency,
    openingMinor: sumBy(matchingRows, (row) => row.openingMinor),
    increaseMinor: sumBy(matchingRows, (row) => row.increaseMinor),
    decreaseMinor: sumBy(matchingRows, (row) => row.decreaseMinor),
    closingMinor: sumBy(matchingRows, (row) => row.closingMinor),
  };
}
