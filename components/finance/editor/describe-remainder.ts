import type { BadgeProps } from '@/components/ui/badge';
import type { Formatter } from '@/lib/format/formatter';
import { t } from '@/lib/i18n';

export function describeRemainder(
  remainderMinor: number,
  currency: string,
  { formatMoney }: Formatter,
): BadgeProps {
  if (remainderMinor === 0) {
    return { color: 'success', icon: 'check', label: t('finance.splits.complete') };
  }
  const amount = formatMoney(Math.abs(remainderMinor), currency);
  const label = t(remainderMinor > 0 ? 'finance.splits.left' : 'finance.splits.over', { amount });
  return { color: 'warning', icon: 'alert-outline', label };
}
