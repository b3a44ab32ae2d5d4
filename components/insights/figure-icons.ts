import type { IconName } from '@/components/ui/icon';

export const FIGURE_ICONS = {
  revenue: 'cash',
  visits: 'calendar-check-outline',
  fees: 'cash',
  bookedTime: 'clock-outline',
  noShows: 'account-cancel-outline',
  newClients: 'account-plus-outline',
  returningClients: 'account-heart-outline',
  upcoming: 'calendar-arrow-right',
} satisfies Record<string, IconName>;

export type FigureName = keyof typeof FIGURE_ICONS;
