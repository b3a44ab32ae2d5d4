import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WrappingRow } from '@/components/ui/wrapping-row';
import { SIZES } from '@/constants/theme';
import { useRelativeDateTime } from '@/hooks/use-relative-date';
import type { Message } from '@/lib/db/schema/messaging';

import { CHANNEL_ICONS } from './channel-icons';
import { MessageStatusBadge } from './message-status-badge';

interface MessageRowProps {
  message: Message;
  /** The title in a list that mixes clients. Without it, the channel is the title. */
  clientName?: string;
  /** The cause of a failure, in the owner's words. */
  failureText?: string;
  /** A control below the text, for a row without `onPress`. */
  action?: ReactNode;
  onPress?: () => void;
}

export function MessageRow(props: MessageRowProps): ReactElement {
  const { message, clientName, failureText, onPress } = props;
  const { t } = useTranslation();
  const formatRelativeDateTime = useRelativeDateTime();
  const status = t(`messaging.statuses.${message.status}`);
  const [title, ...details] = compact([
    clientName,
    t(`messaging.channels.${message.channel}`),
    message.auto && !clientName && t('messaging.automatic'),
    formatRelativeDateTime(message.created_at),
  ]);

  const card = (
    <Card gap="sm">
      <Row gap="md" align="flex-start">
        <IconTile icon={CHANNEL_ICONS[message.channel]} size={SIZES.compactControl} />
        <WrappingRow trailing={<MessageStatusBadge status={message.status} />}>
          <Text variant="rowTitle" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {details.join(' · ')}
          </Text>
        </WrappingRow>
      </Row>
      <Text numberOfLines={onPress ? 3 : undefined}>{message.body}</Text>
      {failureText ? (
        <Text variant="caption" color="error">
          {failureText}
        </Text>
      ) : null}
      {props.action}
    </Card>
  );
  if (!onPress) return card;
  const label = compact([title, ...details, status, failureText, message.body]).join(', ');
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()}>
      {card}
    </Touchable>
  );
}
