import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useFormatter } from '@/hooks/use-formatter';
import { useWorkspace } from '@/hooks/use-workspace';
import { findConflicts } from '@/lib/appointments/conflicts';
import { type AppointmentInput, isSameSlot } from '@/lib/appointments/save-appointment';
import { isOpenStatus } from '@/lib/appointments/status';
import { findRow } from '@/lib/db/find-row';
import { appointments } from '@/lib/db/schema/appointments';
import { type FollowingUpdate, planFollowingUpdates } from '@/lib/recurrence/edit-following';
import { listFollowingAppointments } from '@/lib/recurrence/queries';

import { requestScope } from './request-scope';

/**
 * Returns a function that asks whether an edit also applies to the rest of its series. It resolves
 * to the updates to save with the edit, or to null when the owner goes back.
 */
export function useConfirmFollowingUpdates(): (
  appointmentId: string,
  input: AppointmentInput,
) => Promise<FollowingUpdate[] | null> {
  const { t } = useTranslation();
  const { db } = useWorkspace().store;
  const { timeZone, formatDateTime } = useFormatter();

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
    if (!previous || !isOpenStatus(previous.status)) return [];
    const following = await listFollowingAppointments(db, previous);
    const updates = planFollowingUpdates({ previous, input, following, timeZone });
    const scope = await requestScope('edit', updates.length);
    if (!scope) return null;
    if (scope === 'single') return [];
    const isAllowed = isSameSlot(previous, input) || (await confirmOverlaps(previous.id, updates));
    return isAllowed ? updates : null;
  };
}
