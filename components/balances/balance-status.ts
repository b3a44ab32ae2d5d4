import type { ColorName } from '@/constants/theme';

type BalanceStatus = 'debt' | 'credit' | 'settled';

export const BALANCE_COLORS: Record<BalanceStatus, ColorName> = {
  debt: 'warning',
  credit: 'success',
  settled: 'text',
};

export function getBalanceStatus(balanceMinor: number): BalanceStatus {
  if (balanceMinor === 0) return 'settled';
  return balanceMinor > 0 ? 'debt' : 'credit';
}
