import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { CardTitle } from '@/components/ui/card-title';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatter } from '@/hooks/use-formatter';
import type { Client } from '@/lib/db/schema/clients';

interface ClientHeaderProps {
  name: string;
  client: Client | null | undefined;
}

export function ClientHeader({ name, client }: ClientHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPhone } = useFormatter();
  const phone = client?.phones[0];
  const content = (
    <Row gap="md">
      <Avatar name={name} size={56} />
      <Column fill>
        <CardTitle numberOfLines={3}>{name}</CardTitle>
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
