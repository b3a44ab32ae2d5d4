import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import type { Client } from '@/lib/db/schema/clients';

const MAX_LARGE_NAME_LENGTH = 24;

interface ClientHeaderProps {
  name: string;
  client: Client | null | undefined;
}

export function ClientHeader({ name, client }: ClientHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPhone } = useFormatter();
  const isNarrow = useIsNarrowWindow();
  const phone = client?.phones[0];
  const content = (
    <Row gap="md">
      <Avatar name={name} size={56} />
      <Column fill>
        <Text
          variant={isNarrow || name.length > MAX_LARGE_NAME_LENGTH ? 'section' : 'screenTitle'}
          numberOfLines={3}
        >
          {name}
        </Text>
        {phone ? <Text color="secondaryText">{formatPhone(phone)}</Text> : null}
      </Column>
      {client && <Icon name="chevron-right" color="secondaryText" />}
    </Row>
  );

  if (!client) return content;
  return (
    <Touchable
      accessibilityLabel={t('appointments.openClient', { name })}
      onPress={() => navigation.navigate('ClientCard', { clientId: client.id })}
    >
      {content}
    </Touchable>
  );
}
