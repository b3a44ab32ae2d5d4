import { DIMENSION_ICONS } from '@/components/trees/dimension-icons';
import type { IconName } from '@/components/ui/icon';

export const REPORT_ICONS = {
  ...DIMENSION_ICONS,
  profit: 'trending-up',
  productSales: 'tag-outline',
  turnover: 'package-variant-closed',
  settlements: 'account-cash-outline',
} satisfies Record<string, IconName>;

export type ReportName = keyof typeof REPORT_ICONS;
