import { useTranslation } from 'react-i18next';

import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useFormatter } from '@/hooks/use-formatter';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { moveAppointment } from '@/lib/appointments/edit-appointment';
import { listSlotWarnings } from '@/lib/appointments/slot-warnings';
import type { Appointment } from '@/lib/db/schema/appointments';
import { addMinutes, getDurationMin, type Instant, type Interval } from '@/lib/time/instant';

import { useConfirmOverlap } from './use-confirm-overlap';

/** Returns a function that moves an appointment after the editor's checks, and offers Undo. */
export function useMoveAppointment(): (
  appointment: Appointment,
  start: Instant,
) => Promise<unknown> {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { formatDateTime } = useFormatter();
  const runAction = useRunAction();
  const confirmOverlap = useConfirmOverlap();

  const writeInterval = (id: string, interval: Interval): Promise<void> =>
    workspace.store.write((writer) => moveAppointment(writer, id, interval));

  async function confirmAndMove(appointment: Appointment, start_at: Instant): Promise<void> {
    const { id, schedule_id } = appointment;
    const slot = {
      schedule_id,
      start_at,
      end_at: addMinutes(start_at, getDurationMin(appointment)),
    };
    if (!(await confirmOverlap(slot, id))) return;

    const warnings = await listSlotWarnings(workspace, slot, id);
    await writeInterval(id, slot);
    const time = formatDateTime(start_at, 'weekdayMonthDay');
    showSnackbar({
      text: [t('calendar.movedTo', { time }), ...warnings].join('\n'),
      action: {
        label: t('common.undo'),
        onPress: () => void runAction(() => writeInterval(id, appointment)),
      },
    });
  }

  return (appointment, start) => runAction(() => confirmAndMove(appointment, start));
}
