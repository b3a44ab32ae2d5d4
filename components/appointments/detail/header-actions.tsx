import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ui/action-menu';
import { IconButton } from '@/components/ui/icon-button';
import type { SettingsRowProps } from '@/components/ui/settings-row';
import { useDeleteAppointment } from '@/hooks/appointments/use-delete-appointment';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { isOpenStatus } from '@/lib/appointments/status';

export function HeaderActions({ appointment }: { appointment: AppointmentSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteAppointment = useDeleteAppointment();
  const appointmentId = appointment.id;
  const rescheduleAction: SettingsRowProps = {
    icon: 'calendar-clock-outline',
    title: t('appointments.reschedule'),
    onPress: () =>
      navigation.navigate('AppointmentEditor', { appointmentId, isRescheduling: true }),
  };
  const deleteAction: SettingsRowProps = {
    icon: 'trash-can-outline',
    title: t('common.delete'),
    destructive: true,
    async onPress() {
      if (await deleteAppointment(appointment)) navigation.goBack();
    },
  };

  return (
    <>
      <IconButton
        icon="pencil-outline"
        accessibilityLabel={t('appointments.editTitle')}
        onPress={() => navigation.navigate('AppointmentEditor', { appointmentId })}
      />
      <ActionMenu
        title={appointment.clientName}
        actions={
          isOpenStatus(appointment.status) ? [rescheduleAction, deleteAction] : [deleteAction]
        }
      />
    </>
  );
}
