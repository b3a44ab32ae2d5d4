import { fetchSelfServiceUrl } from '@/lib/booking/self-service-link';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import { findMessageAppointment, type MessageContext } from '@/lib/messaging/queries';
import { renderTemplate } from '@/lib/messaging/templates';
import type { Workspace } from '@/lib/workspace/types';

/** Fills in {link}, the one placeholder that needs the server. */
export async function insertSelfServiceLink(
  workspace: Workspace,
  context: MessageContext,
  text: string,
): Promise<string> {
  if (!text.includes('{link}')) return text;
  const appointment = await findMessageAppointment(workspace.store.db, context);
  if (!appointment) throw new UserFacingError(t('reminders.template.linkNeedsAppointment'));
  return renderTemplate(text, { link: await fetchSelfServiceUrl(workspace, appointment.id) });
}
