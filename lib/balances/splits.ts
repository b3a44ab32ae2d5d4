import type { TransactionSplit } from '@/lib/db/schema/finance';
import { allocateAmount } from '@/lib/money/arithmetic';

export function buildSplit(category_id: string | null, amount_minor: number): TransactionSplit {
  return { category_id, project_id: null, place_id: null, amount_minor };
}

/** Keeps the proportions of `splits`, and makes them sum to `totalMinor`. */
export function rescaleSplits(splits: TransactionSplit[], totalMinor: number): TransactionSplit[] {
  const weights = splits.map((split) => split.amount_minor);
  const amounts = allocateAmount(totalMinor, weights);
  return splits.map((split, index) => ({ ...split, amount_minor: amounts[index] ?? 0 }));
}
