import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '@/hooks/feedback/confirmation-store';
import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { AppointmentSummary } from '@/lib/appointments/queries';
import { deleteRequestAsSpam } from '@/lib/booking/requests';

/** Returns a function that deletes a request as spam after confirmation. */
export function useDeleteSpam(): (appointment: AppointmentSummary) => Promise<void> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const runAction = useRunAction();

  return async ({ id, clientName }) => {
    const isConfirmed = await confirmDeletion({
      title: t('booking.requests.spamTitle', { name: clientName }),
      message: t('booking.requests.spamMessage'),
    });
    if (!isConfirmed) return;
    const isDeleted = await runAction(() =>
      store.write((writer) => deleteRequestAsSpam(writer, id)),
    );
    if (isDeleted) showSnackbar({ text: t('booking.requests.spamDeleted') });
  };
}
