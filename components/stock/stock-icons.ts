import type { IconName } from '@/components/ui/icon';
import type { MovementKind, ProductIcon } from '@/lib/db/schema/stock';

export const PRODUCT_ICONS: Record<ProductIcon, IconName> = {
  box: 'package-variant-closed',
  bottle: 'lotion-outline',
  drop: 'water-outline',
  spray: 'spray',
  leaf: 'leaf',
  flower: 'spa-outline',
  palette: 'palette-outline',
  book: 'book-open-outline',
};

export const MOVEMENT_ICONS: Record<MovementKind, IconName> = {
  sale: 'cart-outline',
  purchase: 'package-variant-closed',
  material: 'calendar-check-outline',
  opening: 'tray-arrow-down',
  write_off: 'tray-remove',
  count: 'clipboard-check-outline',
};
