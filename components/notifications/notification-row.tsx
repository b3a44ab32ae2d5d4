import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ColorDot } from '@/components/ui/color-dot';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type ColorName, SIZES, SPACING } from '@/constants/theme';
import { useOpenNotification } from '@/hooks/notifications/use-open-notification';
import { useFailureText } from '@/hooks/reminders/use-failure-text';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { OwnerNotification } from '@/lib/db/schema/notifications';
import { describeNotification } from '@/lib/notifications/notification-text';

const KIND_APPEARANCE: Record<OwnerNotification['kind'], { icon: IconName; color: ColorName }> = {
  message_sent: { icon: 'bell-check-outline', color: 'primary' },
  message_failed: { icon: 'message-alert-outline', color: 'error' },
  booking_requested: { icon: 'calendar-clock-outline', color: 'warning' },
  booking_accepted: { icon: 'calendar-check-outline', color: 'primary' },
  booking_overlap: { icon: 'calendar-alert-outline', color: 'warning' },
  client_cancelled: { icon: 'calendar-remove-outline', color: 'error' },
  client_rescheduled: { icon: 'calendar-sync-outline', color: 'warning' },
  client_confirmed: { icon: 'account-check-outline', color: 'success' },
};

export function NotificationRow({
  notification,
}: {
  notification: OwnerNotification;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const openNotification = useOpenNotification();
  const failureText = useFailureText(notification.error);
  const { title, body } = describeNotification(notification, formatter);
  const isUnread = notification.read_at === null;
  const labelParts = [title, body, failureText, isUnread && t('notifications.unread')];

  return (
    <Touchable
      accessibilityLabel={compact(labelParts).join(', ')}
      onPress={() => openNotification(notification.appointment_id)}
    >
      <Card style={{ paddingVertical: SPACING.md }}>
        <Row gap="md" align="flex-start">
          <IconTile {...KIND_APPEARANCE[notification.kind]} size={SIZES.compactControl} />
          <Column fill>
            <Row gap="sm">
              <Column fill>
                <Text variant="rowTitle">{title}</Text>
              </Column>
              <Text variant="caption" color={isUnread ? 'primary' : 'secondaryText'} tabular>
                {formatter.formatTime(notification.created_at)}
              </Text>
              {isUnread && <ColorDot color={colors.primary} />}
            </Row>
            <Text color={isUnread ? 'text' : 'secondaryText'}>{body}</Text>
            {failureText ? (
              <Text variant="caption" color="error">
                {failureText}
              </Text>
            ) : null}
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
