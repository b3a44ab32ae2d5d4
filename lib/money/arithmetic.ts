import { sum, sumBy } from 'es-toolkit';

/** Divides by a positive `divisor`, and rounds half away from zero. */
export function divideRounded(dividend: bigint, divisor: bigint): number {
  const roundingOffset = dividend < 0n ? -divisor : divisor;
  return Number((2n * dividend + roundingOffset) / (2n * divisor));
}

/**
 * Shares `totalMinor` in proportion to the integers `weights` by largest remainder, so the shares
 * sum to it exactly. Equal remainders favor the earlier weight.
 */
export function allocateAmount(totalMinor: number, weights: number[]): number[] {
  const weightSum = BigInt(sum(weights));
  if (weights.length === 1 || weightSum === 0n) {
    return weights.map((_weight, index) => (index === 0 ? totalMinor : 0));
  }
  const shares = weights.map((weight, index) => {
    const product = BigInt(totalMinor) * BigInt(weight);
    const remainder = Number(product % weightSum) * (weightSum < 0n ? -1 : 1);
    return { index, amountMinor: Number(product / weightSum), remainder };
  });
  const leftoverMinor = totalMinor - sumBy(shares, (share) => share.amountMinor);
  const unit = Math.sign(leftoverMinor);
  const sharesByRemainder = [...shares].sort(
    (first, second) => unit * (second.remainder - first.remainder) || first.index - second.index,
  );
  for (const share of sharesByRemainder.slice(0, Math.abs(leftoverMinor))) {
    share.amountMinor += unit;
  }
  return shares.map((share) => share.amountMinor);
}
