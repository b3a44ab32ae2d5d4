import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationList } from '@/components/notifications/notification-list';
import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useUnreadCount } from '@/hooks/notifications/use-unread-count';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { notifications } from '@/lib/db/schema/notifications';
import { markNotificationsAsRead } from '@/lib/notifications/mark-as-read';
import { listNotifications } from '@/lib/notifications/queries';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const runAction = useRunAction();
  const unreadCount = useUnreadCount();
  const { query, loadMore } = usePagedRows({
    key: ['notifications', 'list'],
    tables: [notifications],
    read: listNotifications,
  });
  const markAllButton = (
    <Button
      compact
      variant="text"
      label={t('notifications.markAllRead')}
      onPress={() => runAction(() => markNotificationsAsRead(store))}
    />
  );
  return (
    <Screen title={t('notifications.title')} actions={unreadCount > 0 && markAllButton}>
      <QueryView query={query}>
        {(rows) => <NotificationList rows={rows} onEndReached={loadMore} />}
      </QueryView>
    </Screen>
  );
}
