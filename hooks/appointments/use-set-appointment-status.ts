import { useTranslation } from 'react-i18next';

import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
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

  const writeStatus = (id: string, status: AppointmentStatus): Promise<boolean> =>
    runAction(() => store.write((writer) => writer.updateRow(appointments, id, { status })));

  return async (appointment, status) => {
    const { id, status: previousStatus } = appointment;
    const isReopening = isOpenStatus(status) && !isOpenStatus(previousStatus);
    if (isReopening && !(await confirmOverlap(appointment, id))) return false;
    if (!(await writeStatus(id, status))) return false;
    showSnackbar({
      text: t(`appointments.statusChanged.${status}`),
      action: { label: t('common.undo'), onPress: () => void writeStatus(id, previousStatus) },
    });
    return true;
  };
}
