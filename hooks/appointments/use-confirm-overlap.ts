import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useFormatter } from '@/hooks/use-formatter';
import { useWorkspace } from '@/hooks/use-workspace';
import { findConflict, type Slot } from '@/lib/appointments/conflicts';

/** Returns a function that resolves to whether `slot` is free or the owner overrides its conflict. */
export function useConfirmOverlap(): (slot: Slot, appointmentId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatTimeRange } = useFormatter();
  return async (slot, appointmentId) => {
    const conflict = await findConflict(store.db, slot, appointmentId);
    if (!conflict) return true;
    const name = conflict.clientName;
    return requestConfirmation({
      title: t('appointments.overlaps', { name }),
      message: t('appointments.overlapMessage', { name, time: formatTimeRange(conflict) }),
      confirmLabel: t('appointments.bookAnyway'),
    });
  };
}
