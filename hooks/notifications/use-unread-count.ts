import { useLocalQuery } from '@/hooks/use-local-query';
import { notifications } from '@/lib/db/schema/notifications';
import { countUnreadNotifications } from '@/lib/notifications/queries';

export function useUnreadCount(): number {
  const query = useLocalQuery({
    key: ['notifications', 'unreadCount'],
    tables: [notifications],
    read: countUnreadNotifications,
  });
  return query.data ?? 0;
}
