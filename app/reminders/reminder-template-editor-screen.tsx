import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateFields } from '@/components/reminders/templates/template-fields';
import { EditorLoader, EditorScreen } from '@/components/ui/editor-screen';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useReminderSettings } from '@/hooks/reminders/use-reminder-settings';
import { useWorkspace } from '@/hooks/use-workspace';
import { reminderSettings } from '@/lib/db/schema/messaging';
import { getReminderSettings } from '@/lib/reminders/reminder-settings';
import { reminderTemplateSchema } from '@/lib/reminders/template-form';

function ReminderTemplateEditor({ title, text }: { title: string; text: string }): ReactElement {
  const { store } = useWorkspace();
  const editor = useEditorForm({
    schema: reminderTemplateSchema,
    defaultValues: { text },
    readEditedValue: async (db) => (await getReminderSettings(db)).reminder_template,
    onSave: (input) =>
      store.write((writer) =>
        writer.updateRow(reminderSettings, store.userId, { reminder_template: input.text }),
      ),
  });
  return (
    <EditorScreen title={title} editor={editor}>
      <TemplateFields />
    </EditorScreen>
  );
}

export function ReminderTemplateEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('reminders.template.reminderTitle');
  return (
    <EditorLoader title={title} query={useReminderSettings()}>
      {(settings) => <ReminderTemplateEditor title={title} text={settings.reminder_template} />}
    </EditorLoader>
  );
}
