import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ui/action-menu';
import { IconButton } from '@/components/ui/icon-button';
import { useDeleteAppointment } from '@/hooks/appointments/use-delete-appointment';
import type { AppointmentSummary } from '@/lib/appointments/queries';

export function HeaderActions({ appointment }: { appointment: AppointmentSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteAppointment = useDeleteAppointment();
  const appointmentId = appointment.id;
  return (
    <>
      <IconButton
        icon="pencil-outline"
        accessibilityLabel={t('appointments.editTitle')}
        onPress={() => navigation.navigate('AppointmentEditor', { appointmentId })}
      />
      <ActionMenu
        title={appointment.clientName}
        actions={[
          {
            icon: 'calendar-clock-outline',
            title: t('appointments.reschedule'),
            onPress: () => navigation.navigate('AppointmentEditor', { appointmentId }),
          },
          {
            icon: 'trash-can-outline',
            title: t('common.delete'),
            destructive: true,
            async onPress() {
              if (await deleteAppointment(appointment)) navigation.goBack();
            },
          },
        ]}
      />
    </>
  );
}
