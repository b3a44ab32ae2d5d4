import { useTranslation } from 'react-i18next';

import type { PhotoDraft } from '@/hooks/attachments/use-photo-draft';
import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { SAVE_CANCELLED } from '@/hooks/forms/use-save-form';
import { useConfirmFollowingUpdates } from '@/hooks/recurrence/use-confirm-following-updates';
import type { EditorOutput } from '@/lib/appointments/editor-form';
import { saveAppointment } from '@/lib/appointments/save-appointment';
import type { Appointment } from '@/lib/db/schema/appointments';
import { createSeries } from '@/lib/recurrence/create-series';
import { editFollowing } from '@/lib/recurrence/edit-following';

interface SaveTarget {
  appointmentId: string | undefined;
  photos: PhotoDraft;
  /** Not called for a new series, which has its own confirmation. */
  onSaved: (appointment: Appointment) => void;
}

/** Returns the editor's `onSave`, for one appointment, a new series, or an edit within a series. */
export function useSaveAppointment({
  appointmentId,
  photos,
  onSaved,
}: SaveTarget): (output: EditorOutput, allowsOverlap: boolean) => Promise<unknown> {
  const { t } = useTranslation();
  const confirmFollowingUpdates = useConfirmFollowingUpdates();

  return async ({ recurrence, ...input }, allowsOverlap) => {
    if (recurrence) {
      await photos.saveWithOwner((writer) =>
        createSeries(writer, input, recurrence, { allowsOverlap }),
      );
      return showSnackbar({ text: t('recurrence.booked', { count: recurrence.dates.length }) });
    }
    const scope = appointmentId ? await confirmFollowingUpdates(appointmentId, input) : 'single';
    if (!scope) return SAVE_CANCELLED;
    const appointment = await photos.saveWithOwner(async (writer) => {
      // The following ones move first, so that this one can take a time that they vacate.
      if (appointmentId && scope === 'following') await editFollowing(writer, appointmentId, input);
      return saveAppointment(writer, input, { appointmentId, allowsOverlap });
    });
    return onSaved(appointment);
  };
}
