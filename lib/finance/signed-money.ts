import type { Formatter } from '@/lib/format/formatter';

/** Like `formatMoney`, with a plus sign before a positive amount. */
export function formatSignedMoney(
  amountMinor: number,
  currency: string,
  { formatMoney }: Formatter,
): string {
  return `${amountMinor > 0 ? '+' : ''}${formatMoney(amountMinor, currency)}`;
}
