import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FLOATING_SHADOW, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { usePendingRequestCount } from '@/hooks/booking/use-pending-requests';
import { createStyles } from '@/hooks/use-theme';

/** Floats over the calendar while requests wait for an answer. */
export function RequestsButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const count = usePendingRequestCount();
  if (count === 0) return null;
  return (
    <Touchable
      accessibilityLabel={t('booking.requests.openLabel', { count })}
      onPress={() => navigation.navigate('BookingRequests')}
      style={styles.button}
    >
      <Icon name="web" size={18} color="warning" />
      <Text variant="control" color="warning">
        {t('booking.requests.count', { count })}
      </Text>
      <Icon name="chevron-right" size={18} color="warning" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  button: {
    position: 'absolute',
    bottom: SPACING.xl,
    alignSelf: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: getTint(colors.warning),
    boxShadow: FLOATING_SHADOW,
  },
}));
