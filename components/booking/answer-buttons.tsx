import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAnswerChannel } from '@/hooks/booking/use-answer-channel';
import type { AnswerHandler } from '@/hooks/booking/use-answer-request';
import type { AnswerChannel, PendingRequest } from '@/lib/booking/requests';

const CHANNEL_ICONS: Record<AnswerChannel, IconName> = {
  telegram: 'send-outline',
  email: 'email-outline',
  hand: 'message-text-outline',
};

export interface AnswerButtonsProps {
  request: PendingRequest;
  onAnswer: AnswerHandler;
}

/** Approve and Decline, under a line that says how the client hears the answer. */
export function AnswerButtons({ request, onAnswer }: AnswerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const getChannel = useAnswerChannel();
  const channel = getChannel(request);
  const name = request.appointment.clientName;
  const color = channel ? 'secondaryText' : 'warning';
  return (
    <Column gap="sm">
      <Row gap="xs">
        <Icon
          name={channel ? CHANNEL_ICONS[channel] : 'clock-alert-outline'}
          size={16}
          color={color}
        />
        <Text variant="caption" color={color}>
          {channel ? t(`booking.requests.channels.${channel}`) : t('booking.requests.expired')}
        </Text>
      </Row>
      <Row gap="sm">
        <Button
          fill
          variant="destructive"
          icon="close"
          label={t('booking.requests.decline')}
          accessibilityLabel={t('booking.requests.declineLabel', { name })}
          onPress={() => onAnswer(request, 'cancelled')}
        />
        <Button
          fill
          icon="check"
          label={t('booking.requests.approve')}
          accessibilityLabel={t('booking.requests.approveLabel', { name })}
          onPress={() => onAnswer(request, 'booked')}
        />
      </Row>
    </Column>
  );
}
