import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupLabel } from '@/components/ui/section';
import { APPOINTMENT_SUMMARY_TABLES } from '@/lib/appointments/queries';
import { listClientAppointments } from '@/lib/clients/history';
import { countClientAppointments } from '@/lib/clients/visits';
import { appointments } from '@/lib/db/schema/appointments';
import type { Client } from '@/lib/db/schema/clients';
import { getCurrentInstant } from '@/lib/time/instant';

import { ClientAppointmentRow } from './client-appointment-row';
import type { ClientTab } from './client-tab';
import { HistoryList } from './history-list';

function ClientAppointments({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookAction: ButtonProps = {
    label: t('clients.card.book'),
    icon: 'calendar-plus',
    onPress: () => navigation.navigate('AppointmentEditor', { clientId: client.id }),
  };
  return (
    <HistoryList
      queryKey={['clients', 'appointments', client.id]}
      tables={APPOINTMENT_SUMMARY_TABLES}
      readItems={(db, limit) => listClientAppointments(db, client.id, getCurrentInstant(), limit)}
      renderItem={(appointment, previousAppointment) => (
        <>
          {appointment.group !== previousAppointment?.group && (
            <GroupLabel title={t(`clients.card.${appointment.group}`)} />
          )}
          <ClientAppointmentRow appointment={appointment} />
        </>
      )}
      emptyState={
        <EmptyState
          icon="calendar-blank-outline"
          title={t('clients.card.noAppointments')}
          action={client.archived ? undefined : bookAction}
        />
      }
    />
  );
}

export const appointmentsTab: ClientTab = {
  labelKey: 'clients.card.appointments',
  tables: [appointments],
  countItems: async (db, clientId) => (await countClientAppointments(db, clientId)).totalCount,
  Content: ClientAppointments,
};
