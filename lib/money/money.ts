import { groupBy, sumBy } from 'es-toolkit';

export interface Money {
  amountMinor: number;
  currency: string;
}

export function sumByCurrency(amounts: Money[]): Money[] {
  return Object.entries(groupBy(amounts, (money) => money.currency)).map(([currency, group]) => ({
    currency,
    amountMinor: sumBy(group, (money) => money.amountMinor),
  }));
}
