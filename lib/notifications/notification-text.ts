import { uniq } from 'es-toolkit';

import type { OwnerNotification } from '@/lib/db/schema/notifications';
import type { Formatter } from '@/lib/format/formatter';
import { t } from '@/lib/i18n';

const MAX_LISTED_NAMES = 3;

export interface NotificationText {
  title: string;
  body: string;
}

function getClientName({ client_name }: OwnerNotification): string {
  return client_name ?? t('clients.deletedClient');
}

export function describeNotification(
  notification: OwnerNotification,
  { formatDateTime }: Formatter,
): NotificationText {
  const { kind, start_at, previous_start_at } = notification;
  const summary = `${getClientName(notification)} · ${formatDateTime(start_at, 'weekdayMonthDay')}`;
  const previousStart = previous_start_at && formatDateTime(previous_start_at, 'monthDay');
  return {
    title: t(`notifications.kinds.${kind}`, { count: 1 }),
    body: previousStart ? t('notifications.moved', { summary, previousStart }) : summary,
  };
}

export function describeNotificationGroup(
  kind: OwnerNotification['kind'],
  group: OwnerNotification[],
): NotificationText {
  const allNames = uniq(group.map(getClientName));
  const names = allNames.slice(0, MAX_LISTED_NAMES).join(', ');
  const otherCount = allNames.length - MAX_LISTED_NAMES;
  return {
    title: t(`notifications.kinds.${kind}`, { count: group.length }),
    body: otherCount > 0 ? t('notifications.namesAndMore', { names, otherCount }) : names,
  };
}
