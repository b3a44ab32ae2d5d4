import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { formatBirthday } from '@/lib/clients/birthday';
import type { Client } from '@/lib/db/schema/clients';

import { ContactButtons } from './contact-buttons';

const AVATAR_SIZE = 56;

interface DetailLineProps {
  icon: IconName;
  label: string;
  text: string | null;
}

function DetailLine({ icon, label, text }: DetailLineProps): ReactElement | null {
  if (!text) return null;
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={18} color="secondaryText" />
      <Text selectable accessibilityHint={label}>
        {text}
      </Text>
    </Row>
  );
}

export function ClientProfile({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { birthday, telegram_username } = client;
  const addresses = compact([...client.phones.map(formatter.formatPhone), client.email]);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={client.name} size={AVATAR_SIZE} />
        <Column fill gap="xs">
          <CardTitle role="heading">{client.name}</CardTitle>
          <Text selectable variant="caption" color="secondaryText">
            {addresses.join(' · ') || t('clients.card.noContactDetails')}
          </Text>
          {client.archived && (
            <Row>
              <Badge icon="archive-outline" color="secondaryText" label={t('common.archived')} />
            </Row>
          )}
        </Column>
      </Row>
      <ContactButtons client={client} />
      <DetailLine
        icon="send-outline"
        label={t('clients.telegramUsername')}
        text={telegram_username && `@${telegram_username}`}
      />
      <DetailLine
        icon="cake-variant-outline"
        label={t('clients.birthday.title')}
        text={birthday && formatBirthday(birthday, formatter)}
      />
      <DetailLine icon="note-text-outline" label={t('common.note')} text={client.note} />
    </Card>
  );
}
