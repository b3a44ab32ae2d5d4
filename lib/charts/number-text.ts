import { memoize } from 'es-toolkit';

import { t } from '@/lib/i18n';
import { toMajorUnits } from '@/lib/money/currency';

const MAGNITUDES = [
  { size: 1e9, name: 'billions' },
  { size: 1e6, name: 'millions' },
  { size: 1e3, name: 'thousands' },
] as const;

/** Returns a function that writes short amounts, such as $1.5K. Hermes lacks compact notation. */
export function createAxisFormat(
  currency: string,
  locale: string,
): (amountMinor: number) => string {
  const numberFormat = new Intl.NumberFormat(locale);
  const oneUnitText = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(1);

  return (amountMinor) => {
    const amount = toMajorUnits(Math.abs(amountMinor), currency).toNumber();
    const magnitude = MAGNITUDES.find(({ size }) => amount >= size);
    const value = numberFormat.format(amount / (magnitude?.size ?? 1));
    const shortText = magnitude ? t(`reports.magnitudes.${magnitude.name}`, { value }) : value;
    return `${amountMinor < 0 ? '−' : ''}${oneUnitText.replace(numberFormat.format(1), shortText)}`;
  };
}

const getPercentFormat = memoize(
  (locale: string) =>
    new Intl.NumberFormat(locale, {
      style: 'percent',
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    }),
);

/** Returns an empty string when `total` is not positive, since no share of it is meaningful. */
export function formatShare(part: number, total: number, locale: string): string {
  return total > 0
    ? getPercentFormat(locale)
        .format(part / total)
        .replace('-', '−')
    : '';
}
