import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useFormatter } from '@/hooks/use-formatter';
import { useWorkspace } from '@/hooks/use-workspace';
import { findConflicts } from '@/lib/appointments/conflicts';
import { type AppointmentInput, isSameSlot } from '@/lib/appointments/save-appointment';
import { findRow } from '@/lib/db/find-row';
import { appointments } from '@/lib/db/schema/appointments';
import { type FollowingUpdate, planFollowingUpdates } from '@/lib/recurrence/edit-following';

import { requestScope, type SeriesScope } from './request-scope';

/**
 * Returns a function that asks whether an edit also applies to the rest of its series. It resolves
 * to null when the owner goes back.
 */
export function useConfirmFollowingUpdates(): (
  appointmentId: string,
  input: AppointmentInput,
) => Promise<SeriesScope | null> {
  const { t } = useTranslation();
  const { db } = useWorkspace().store;
  const { formatDateTime } = useFormatter();

  async function confirmOverlaps(editedId: string, updates: FollowingUpdate[]): Promise<boolean> {
    const slots = updates.map((update) => update.input);
    const movedIds = [editedId, ...updates.map((update) => update.appointmentId)];
    const conflicts = compact(await findConflicts(db, slots, movedIds));
    const [firstConflict] = conflicts;
    if (!firstConflict) return true;
    return requestConfirmation({
      title: t('recurrence.followingOverlap.title', { count: conflicts.length }),
      message: t('recurrence.followingOverlap.message', {
        count: conflicts.length,
        name: firstConflict.clientName,
        time: formatDateTime(firstConflict.start_at, 'weekdayMonthDay'),
      }),
      confirmLabel: t('appointments.bookAnyway'),
      cancelLabel: t('recurrence.scope.back'),
    });
  }

  return async (appointmentId, input) => {
    const previous = await findRow(db, appointments, appointmentId);
    if (!previous) return 'single';
    const updates = await planFollowingUpdates(db, previous, input);
    const scope = await requestScope('edit', updates.length);
    if (scope !== 'following') return scope;
    const isAllowed = isSameSlot(previous, input) || (await confirmOverlaps(previous.id, updates));
    return isAllowed ? scope : null;
  };
}
