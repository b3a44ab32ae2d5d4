import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { usePendingRequestCount } from '@/hooks/booking/use-pending-requests';

const ICON_NAME = 'inbox-arrow-down-outline';

/** Shown only while requests wait for an answer. */
export function RequestsButton({ showsLabel }: { showsLabel?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = usePendingRequestCount();
  if (count === 0) return null;

  const label = t('booking.requests.openLabel', { count });
  const openRequests = (): void => navigation.navigate('BookingRequests');
  return showsLabel ? (
    <Button compact variant="tonal" icon={ICON_NAME} label={label} onPress={openRequests} />
  ) : (
    <IconButton
      icon={ICON_NAME}
      badgeCount={count}
      accessibilityLabel={label}
      onPress={openRequests}
    />
  );
}
