import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookAgainSection } from '@/components/appointments/detail/book-again-section';
import { HeaderActions } from '@/components/appointments/detail/header-actions';
import { NoteSection } from '@/components/appointments/detail/note-section';
import { ServicesSection } from '@/components/appointments/detail/services-section';
import { StatusActions } from '@/components/appointments/detail/status-actions';
import { SummaryCard } from '@/components/appointments/detail/summary-card';
import { StoredPhotosSection } from '@/components/attachments/photos-section';
import { AppointmentCharges } from '@/components/balances/appointment-charges';
import { RequestActions } from '@/components/booking/request-actions';
import { ReminderSection } from '@/components/reminders/appointment/reminder-section';
import { AppointmentReceiptButton } from '@/components/reports/share-buttons';
import { OverLimitNotice } from '@/components/subscription/over-limit-notice';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { DetailSkeleton } from '@/components/ui/screen-skeletons';
import { useAppointment } from '@/hooks/appointments/use-appointment';

type Props = StaticScreenProps<{ appointmentId: string }>;

export function AppointmentDetailScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useAppointment(route.params.appointmentId);
  const appointment = query.data;

  if (!appointment) {
    return (
      <Screen title={t('appointments.detailTitle')}>
        <QueryView query={query} skeleton={<DetailSkeleton />}>
          {() => (
            <EmptyState
              icon="calendar-remove-outline"
              title={t('appointments.missing.title')}
              message={t('appointments.missing.message')}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('appointments.detailTitle')}
      actions={
        <>
          <AppointmentReceiptButton appointment={appointment} />
          <HeaderActions appointment={appointment} />
        </>
      }
      footer={
        <RequestActions appointment={appointment}>
          <StatusActions appointment={appointment} />
        </RequestActions>
      }
    >
      <ScreenContent>
        <OverLimitNotice isAppointment rowId={appointment.id} />
        <SummaryCard appointment={appointment} />
        <ServicesSection appointment={appointment} />
        <AppointmentCharges appointment={appointment} />
        <ReminderSection appointment={appointment} />
        <NoteSection note={appointment.note} />
        <StoredPhotosSection ownerType="appointment" ownerId={appointment.id} />
        <BookAgainSection appointment={appointment} />
      </ScreenContent>
    </Screen>
  );
}
