import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useFormatter } from '@/hooks/use-formatter';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { appointments } from '@/lib/db/schema/appointments';

/** Returns a function that deletes after confirmation, and resolves to whether it deleted. */
export function useDeleteAppointment(): (appointment: AppointmentSummary) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatDateTime } = useFormatter();
  const runAction = useRunAction();

  return async (appointment) => {
    const isConfirmed = await requestConfirmation({
      title: t('appointments.delete.title', { name: appointment.clientName }),
      message: t('appointments.delete.message', { time: formatDateTime(appointment.start_at) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return runAction(() =>
      store.write((writer) => writer.deleteRows(appointments, [appointment.id])),
    );
  };
}
