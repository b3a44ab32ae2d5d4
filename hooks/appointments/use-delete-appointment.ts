import { useTranslation } from 'react-i18next';

import { useConfirmChargeRemoval } from '@/hooks/balances/use-confirm-charge-removal';
import { requestScope } from '@/hooks/recurrence/request-scope';
import { useFormatter } from '@/hooks/use-formatter';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { deleteAppointment } from '@/lib/appointments/edit-appointment';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { appointments } from '@/lib/db/schema/appointments';
import { listFollowingAppointments } from '@/lib/recurrence/queries';

/** Returns a function that deletes after confirmation, and resolves to whether it deleted. */
export function useDeleteAppointment(): (appointment: AppointmentSummary) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatDateTime } = useFormatter();
  const runAction = useRunAction();
  const confirmRemoval = useConfirmChargeRemoval();

  return async (appointment) => {
    const following = await listFollowingAppointments(store.db, appointment);
    const scope = await requestScope('delete', following.length);
    if (!scope) return false;
    const isSingle = scope === 'single';
    const followingIds = isSingle ? [] : following.map((row) => row.id);
    const removal = await confirmRemoval({
      link: { appointment_id: appointment.id },
      title: t(isSingle ? 'appointments.delete.title' : 'appointments.delete.seriesTitle', {
        name: appointment.clientName,
        count: 1 + followingIds.length,
      }),
      deletionMessage: t(
        isSingle ? 'appointments.delete.message' : 'appointments.delete.seriesMessage',
        { time: formatDateTime(appointment.start_at) },
      ),
    });
    if (!removal) return false;
    return runAction(() =>
      store.write(async (writer) => {
        await deleteAppointment(writer, appointment.id, removal.keepsAsCredit);
        await writer.deleteRows(appointments, followingIds);
      }),
    );
  };
}
