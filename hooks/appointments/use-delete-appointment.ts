import { useTranslation } from 'react-i18next';

import { useConfirmChargeRemoval } from '@/hooks/balances/use-confirm-charge-removal';
import { useFormatter } from '@/hooks/use-formatter';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { removePayment } from '@/lib/balances/payments';
import { appointments } from '@/lib/db/schema/appointments';

/** Returns a function that deletes after confirmation, and resolves to whether it deleted. */
export function useDeleteAppointment(): (appointment: AppointmentSummary) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatDateTime } = useFormatter();
  const runAction = useRunAction();
  const confirmRemoval = useConfirmChargeRemoval();

  return async ({ id, clientName, start_at }) => {
    const link = { appointment_id: id };
    const removal = await confirmRemoval({
      link,
      title: t('appointments.delete.title', { name: clientName }),
      deletionMessage: t('appointments.delete.message', { time: formatDateTime(start_at) }),
    });
    if (!removal) return false;
    return runAction(() =>
      store.write(async (writer) => {
        await removePayment(writer, link, removal.keepsAsCredit);
        await writer.deleteRows(appointments, [id]);
      }),
    );
  };
}
