import { type MessageTemplate, reminderSettings } from '@/lib/db/schema/messaging';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import type { Store } from '@/lib/sync/store';

import { getReminderSettings } from './reminder-settings';

/** The server's limit for `message_templates`. */
const MAX_TEMPLATE_COUNT = 20;

function updateTemplates(
  store: Store,
  transform: (templates: MessageTemplate[]) => MessageTemplate[],
): Promise<void> {
  return store.write(async (writer) => {
    const { id, message_templates } = await getReminderSettings(writer.db);
    await writer.updateRow(reminderSettings, id, {
      message_templates: transform(message_templates),
    });
  });
}

/** Replaces the template named `previousName`, or else appends `template`. Names are unique. */
export function saveMessageTemplate(
  store: Store,
  template: MessageTemplate,
  previousName?: string,
): Promise<void> {
  return updateTemplates(store, (templates) => {
    const otherTemplates = templates.filter(({ name }) => name !== previousName);
    if (otherTemplates.some(({ name }) => name === template.name)) {
      throw new UserFacingError(t('reminders.templates.duplicateName', { name: template.name }));
    }
    if (otherTemplates.length >= MAX_TEMPLATE_COUNT) {
      throw new UserFacingError(t('reminders.templates.tooMany', { limit: MAX_TEMPLATE_COUNT }));
    }
    if (otherTemplates.length === templates.length) return [...templates, template];
    return templates.map((stored) => (stored.name === previousName ? template : stored));
  });
}

export function deleteMessageTemplate(store: Store, name: string): Promise<void> {
  return updateTemplates(store, (templates) => templates.filter((stored) => stored.name !== name));
}
