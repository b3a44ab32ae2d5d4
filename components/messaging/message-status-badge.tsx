import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps } from '@/components/ui/badge';
import type { Message } from '@/lib/db/schema/messaging';

const STATUS_BADGES: Record<Message['status'], Omit<BadgeProps, 'label'>> = {
  queued: { color: 'warning', icon: 'clock-outline' },
  sent: { color: 'success', icon: 'check' },
  delivered: { color: 'success', icon: 'check-all' },
  failed: { color: 'error', icon: 'alert-circle-outline' },
  opened_external: { color: 'secondaryText', icon: 'open-in-new' },
};

export function MessageStatusBadge({ status }: { status: Message['status'] }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`messaging.statuses.${status}`)} {...STATUS_BADGES[status]} />;
}
