import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ui/action-menu';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDeleteSpam } from '@/hooks/booking/use-delete-spam';
import { useFormatter } from '@/hooks/use-formatter';
import { useRelativeDate } from '@/hooks/use-relative-date';
import { formatServiceNames, getAppointmentColor } from '@/lib/appointments/summary-text';
import { toWallClock } from '@/lib/time/zoned-time';

import { AnswerButtons, type AnswerButtonsProps } from './answer-buttons';

export function RequestCard({ request, onAnswer }: AnswerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const deleteSpam = useDeleteSpam();
  const { appointment, client, isNewClient } = request;
  const { date } = toWallClock(appointment.start_at, formatter.timeZone);
  const phone = client?.phones[0];
  const clientFacts = [
    isNewClient && t('booking.requests.newClient'),
    phone && formatter.formatPhone(phone),
  ];

  return (
    <Card>
      <Row gap="md">
        <Avatar name={appointment.clientName} />
        <Column fill>
          <Text variant="rowTitle" numberOfLines={2}>
            {appointment.clientName}
          </Text>
          <Text variant="caption" color="secondaryText">
            {compact(clientFacts).join(' · ')}
          </Text>
        </Column>
        <ActionMenu
          title={appointment.clientName}
          actions={[
            {
              icon: 'alert-octagon-outline',
              title: t('booking.requests.spam'),
              destructive: true,
              onPress: () => deleteSpam(appointment),
            },
          ]}
        />
      </Row>
      <ListRow
        title={`${formatRelativeDate(date)} · ${formatter.formatTimeRange(appointment)}`}
        subtitle={formatServiceNames(appointment)}
        amount={formatter.formatMoney(appointment.price_minor, appointment.currency)}
        edgeColor={getAppointmentColor(appointment)}
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
      />
      {appointment.note ? <Text numberOfLines={4}>{appointment.note}</Text> : null}
      <AnswerButtons request={request} onAnswer={onAnswer} />
    </Card>
  );
}
