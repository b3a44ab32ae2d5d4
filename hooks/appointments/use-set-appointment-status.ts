import { useTranslation } from 'react-i18next';

import { useConfirmChargeRemoval } from '@/hooks/balances/use-confirm-charge-removal';
import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { changeAppointmentStatus } from '@/lib/appointments/edit-appointment';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { isOpenStatus } from '@/lib/appointments/status';
import { appointments, type AppointmentStatus } from '@/lib/db/schema/appointments';

import { useConfirmOverlap } from './use-confirm-overlap';

type SetStatus = (appointment: AppointmentSummary, status: AppointmentStatus) => Promise<boolean>;

/** Returns a function that changes a status, offers Undo, and resolves to whether it changed. */
export function useSetAppointmentStatus(): SetStatus {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const runAction = useRunAction();
  const confirmOverlap = useConfirmOverlap();
  const confirmRemoval = useConfirmChargeRemoval();

  function restoreStatus({ id, status, fee_minor }: AppointmentSummary): Promise<boolean> {
    return runAction(() =>
      store.write((writer) => writer.updateRow(appointments, id, { status, fee_minor })),
    );
  }

  return async (appointment, status) => {
    const { id, clientName } = appointment;
    const isReopening = isOpenStatus(status) && !isOpenStatus(appointment.status);
    if (isReopening && !(await confirmOverlap(appointment, id))) return false;
    const title = t('balances.removal.statusTitle', { name: clientName });
    const removal = await confirmRemoval({ link: { appointment_id: id }, title });
    if (!removal) return false;

    const isChanged = await runAction(() =>
      store.write((writer) =>
        changeAppointmentStatus(writer, appointment, status, removal.keepsAsCredit),
      ),
    );
    if (!isChanged) return false;
    const undoAction = { label: t('common.undo'), onPress: () => void restoreStatus(appointment) };
    showSnackbar({
      text: t(`appointments.statusChanged.${status}`),
      // Undo could not restore the payment, whose removal the owner has just confirmed.
      action: removal.hasClientPayment ? undefined : undoAction,
    });
    return true;
  };
}
