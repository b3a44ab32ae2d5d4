import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SIZES } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useRelativeDate } from '@/hooks/use-relative-date';
import type { RecentCall } from '@/lib/calls/recent-calls';
import type { LoggedCall } from '@/lib/ports/phone-calls';
import { toWallClock } from '@/lib/time/zoned-time';

const CALL_ICONS = {
  active: { icon: 'phone-in-talk', color: 'success' },
  incoming: { icon: 'phone-incoming-outline', color: 'secondaryText' },
  outgoing: { icon: 'phone-outgoing-outline', color: 'secondaryText' },
  missed: { icon: 'phone-missed-outline', color: 'error' },
} as const;

interface RecentCallRowProps {
  call: RecentCall;
  onPress: () => void;
}

export function RecentCallRow({ call, onPress }: RecentCallRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatPhone, formatWallTime, timeZone } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const { client, loggedCall, phone } = call;

  function describeLoggedCall({ kind, startedAt }: LoggedCall): string {
    const { date, time } = toWallClock(startedAt, timeZone);
    return t(`calls.recent.${kind}`, { day: formatRelativeDate(date), time: formatWallTime(time) });
  }

  return (
    <ListRow
      plain
      title={client?.name ?? formatPhone(phone)}
      subtitle={loggedCall ? describeLoggedCall(loggedCall) : t('calls.recent.active')}
      leading={
        <IconTile round size={SIZES.touchTarget} {...CALL_ICONS[loggedCall?.kind ?? 'active']} />
      }
      trailing={client ? null : <Badge icon="plus" label={t('calls.recent.newClient')} />}
      onPress={onPress}
    />
  );
}
