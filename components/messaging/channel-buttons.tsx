import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES } from '@/constants/theme';
import { useMaxFontScale } from '@/hooks/use-max-font-scale';
import type { Client } from '@/lib/db/schema/clients';
import { type Channel, CHANNELS, findChannelAddress } from '@/lib/messaging/channels';

import { CHANNEL_ICONS } from './channel-icons';

interface ChannelButtonsProps {
  client: Client;
  disabled: boolean;
  onSelect: (channel: Channel) => void;
}

/** A channel without an address is grey but enabled, so that pressing it explains the cause. */
export function ChannelButtons({ client, disabled, onSelect }: ChannelButtonsProps): ReactElement {
  const { t } = useTranslation();
  const maxFontScale = useMaxFontScale();
  return (
    <Row wrap justify="space-between" gap="xs">
      {CHANNELS.map((channel) => {
        const label = t(`messaging.channels.${channel}`);
        const color = findChannelAddress(client, channel) ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={channel}
            accessibilityLabel={label}
            disabled={disabled}
            onPress={() => onSelect(channel)}
          >
            <Column align="center" gap="xs">
              <IconTile icon={CHANNEL_ICONS[channel]} color={color} size={SIZES.button} />
              <Text variant="badge" color={color} maxFontSizeMultiplier={maxFontScale}>
                {label}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}
