import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ScreenContent } from '@/components/ui/screen';
import { GroupLabel } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useRelativeDate } from '@/hooks/use-relative-date';
import type { OwnerNotification } from '@/lib/db/schema/notifications';
import { toWallClock } from '@/lib/time/zoned-time';

import { AlertPermissionBanner } from './alert-permission-banner';
import { NotificationRow } from './notification-row';

interface NotificationListProps {
  rows: OwnerNotification[];
  onEndReached: () => void;
}

export function NotificationList({ rows, onEndReached }: NotificationListProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const dates = rows.map((row) => toWallClock(row.created_at, timeZone).date);
  const dayLabels = dates.map((date, index) =>
    date === dates[index - 1] ? null : formatRelativeDate(date),
  );

  if (rows.length === 0) {
    return (
      <ScreenContent>
        <AlertPermissionBanner />
        <EmptyState
          icon="bell-outline"
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
        />
      </ScreenContent>
    );
  }
  return (
    <List
      data={rows}
      keyExtractor={(row) => row.id}
      onEndReached={onEndReached}
      ListHeaderComponent={AlertPermissionBanner}
      renderItem={({ item, index }) => (
        <>
          {dayLabels[index] ? (
            <Column style={{ paddingTop: SPACING.md, paddingBottom: SPACING.sm }}>
              <GroupLabel title={dayLabels[index]} />
            </Column>
          ) : null}
          <NotificationRow notification={item} />
        </>
      )}
    />
  );
}
