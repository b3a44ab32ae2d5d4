import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useUnreadCount } from '@/hooks/notifications/use-unread-count';

export function NotificationsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      badgeCount={count}
      accessibilityLabel={t('notifications.buttonLabel', { count })}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
