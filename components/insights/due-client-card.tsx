import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MessageButton } from '@/components/messaging/message-button';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { SIZES, SPACING } from '@/constants/theme';
import type { Client } from '@/lib/db/schema/clients';

export interface DueClientCardProps {
  client: Pick<Client, 'id' | 'name'>;
  reason: string;
  /** Replaces the avatar. */
  icon?: IconName;
}

export function DueClientCard({ client, reason, icon }: DueClientCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: clientId, name } = client;
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <ListRow
        plain
        title={name}
        subtitle={reason}
        leading={
          icon ? <IconTile round icon={icon} size={SIZES.touchTarget} /> : <Avatar name={name} />
        }
        trailing={<Icon name="chevron-right" color="secondaryText" />}
        onPress={() => navigation.navigate('ClientCard', { clientId })}
      />
      <Row gap="sm">
        <MessageButton fill variant="outlined" clientId={clientId} />
        <Button
          fill
          variant="tonal"
          icon="calendar-plus"
          label={t('insights.due.book')}
          accessibilityLabel={t('insights.due.bookClient', { name })}
          onPress={() => navigation.navigate('AppointmentEditor', { clientId })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: SPACING.xs } });
