import type { Db } from '@/lib/db/database';
import type { Period } from '@/lib/finance/period';
import { divideRounded } from '@/lib/money/arithmetic';
import { getMinorUnitDigits } from '@/lib/money/currency';
import type { PlainDate } from '@/lib/time/plain-date';

import { loadRateLookup, type RateLookup } from './rate-lookup';

/**
 * Converts an amount into the base currency at the rate of `date`, or at `typedRate` (units of
 * `currency` per USD). Returns null when a rate is missing.
 */
export type Converter = (
  amountMinor: number,
  currency: string,
  date: PlainDate,
  typedRate?: string | null,
) => number | null;

interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

function getMinorUnitsPerUsd(perUsd: string, currency: string): Fraction {
  const [integerDigits = '', fractionDigits = ''] = perUsd.split('.');
  return {
    numerator: BigInt(integerDigits + fractionDigits + '0'.repeat(getMinorUnitDigits(currency))),
    denominator: BigInt(`1${'0'.repeat(fractionDigits.length)}`),
  };
}

/** Uses exact BigInt fractions, cached by currency and date, since a report converts many rows. */
export function createConverter(findRate: RateLookup, baseCurrency: string): Converter {
  const factors = new Map<string, Fraction | null>();

  function findFactor(
    currency: string,
    date: PlainDate,
    typedRate: string | null,
  ): Fraction | null {
    const sourceRate = typedRate ?? findRate(currency, date)?.per_usd;
    const baseRate = findRate(baseCurrency, date)?.per_usd;
    if (!sourceRate || !baseRate) return null;
    const source = getMinorUnitsPerUsd(sourceRate, currency);
    const base = getMinorUnitsPerUsd(baseRate, baseCurrency);
    return {
      numerator: base.numerator * source.denominator,
      denominator: base.denominator * source.numerator,
    };
  }

  return (amountMinor, currency, date, typedRate = null) => {
    if (currency === baseCurrency || amountMinor === 0) return amountMinor;
    const key = `${currency} ${date} ${typedRate}`;
    if (!factors.has(key)) factors.set(key, findFactor(currency, date, typedRate));
    const factor = factors.get(key);
    if (!factor) return null;
    return divideRounded(BigInt(amountMinor) * factor.numerator, factor.denominator);
  };
}

/** Reads the stored rates once, for conversions on any date in `period`. */
export async function loadConverter(
  db: Db,
  baseCurrency: string,
  period: Period,
): Promise<Converter> {
  return createConverter(await loadRateLookup(db, period), baseCurrency);
}
