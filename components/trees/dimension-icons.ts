import type { IconName } from '@/components/ui/icon';
import type { Dimension } from '@/lib/trees/queries';

export const DIMENSION_ICONS: Record<Dimension, IconName> = {
  category: 'shape-outline',
  project: 'folder-outline',
  place: 'map-marker-outline',
};
