import type { IconName } from '@/components/ui/icon';
import type { ColorName } from '@/constants/theme';
import type { SyncCondition } from '@/hooks/sync/use-sync-summary';

export const CONDITION_APPEARANCE: Record<SyncCondition, { icon: IconName; color: ColorName }> = {
  synced: { icon: 'cloud-check-outline', color: 'primary' },
  pending: { icon: 'cloud-upload-outline', color: 'primary' },
  offline: { icon: 'cloud-off-outline', color: 'secondaryText' },
  error: { icon: 'cloud-alert-outline', color: 'warning' },
  rejected: { icon: 'cloud-alert-outline', color: 'error' },
};
