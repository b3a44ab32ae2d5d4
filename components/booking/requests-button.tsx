import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { usePendingRequestCount } from '@/hooks/booking/use-pending-requests';

/** Shown only while requests wait for an answer. */
export function RequestsButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = usePendingRequestCount();
  if (count === 0) return null;
  return (
    <IconButton
      icon="inbox-arrow-down-outline"
      badgeCount={count}
      accessibilityLabel={t('booking.requests.openLabel', { count })}
      onPress={() => navigation.navigate('BookingRequests')}
    />
  );
}
