import { useTranslation } from 'react-i18next';

import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { requestScope } from '@/hooks/recurrence/request-scope';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { cancelWithFollowing, undoCancellation } from '@/lib/recurrence/cancel-following';
import { listFollowingAppointments } from '@/lib/recurrence/queries';

import { useSetAppointmentStatus } from './use-set-appointment-status';

/** Returns a function that cancels an appointment or the rest of its series, and offers Undo. */
export function useCancelAppointment(): (appointment: AppointmentSummary) => Promise<unknown> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const runAction = useRunAction();
  const setStatus = useSetAppointmentStatus();

  async function cancelSeries(appointment: AppointmentSummary): Promise<void> {
    const rows = await store.write((writer) => cancelWithFollowing(writer, appointment));
    const restoreRows = (): Promise<void> =>
      store.write((writer) => undoCancellation(writer, rows));
    showSnackbar({
      text: t('recurrence.cancelled', { count: rows.length }),
      action: { label: t('common.undo'), onPress: () => void runAction(restoreRows) },
    });
  }

  return (appointment) =>
    runAction(async () => {
      const following = await listFollowingAppointments(store.db, appointment);
      const scope = await requestScope('cancel', following.length);
      if (scope === 'single') await setStatus(appointment, 'cancelled');
      if (scope === 'following') await cancelSeries(appointment);
    });
}
