import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FormTextField } from '@/components/ui/text-field';
import { confirmDeletion } from '@/hooks/feedback/confirmation-store';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { MessageTemplate } from '@/lib/db/schema/messaging';
import { deleteMessageTemplate, saveMessageTemplate } from '@/lib/reminders/message-templates';
import { getReminderSettings } from '@/lib/reminders/reminder-settings';
import { messageTemplateSchema } from '@/lib/reminders/template-form';

import { TemplateFields } from './template-fields';

interface MessageTemplateEditorProps {
  title: string;
  template: MessageTemplate | undefined;
}

export function MessageTemplateEditor({
  title,
  template,
}: MessageTemplateEditorProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const runAction = useRunAction();
  const editor = useEditorForm({
    schema: messageTemplateSchema,
    defaultValues: template ?? { name: '', text: '' },
    readEditedValue: async (db) =>
      (await getReminderSettings(db)).message_templates.find(({ name }) => name === template?.name),
    onSave: (input) => saveMessageTemplate(store, input, template?.name),
  });

  async function confirmAndDelete(name: string): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('common.deleteItem.title', { name }),
      message: t('common.deleteItem.message'),
    });
    if (isConfirmed && (await runAction(() => deleteMessageTemplate(store, name)))) editor.close();
  }

  return (
    <EditorScreen title={title} editor={editor}>
      <TemplateFields>
        <FormTextField
          control={editor.form.control}
          name="name"
          label={t('common.name')}
          placeholder={t('reminders.templates.namePlaceholder')}
          autoFocus={!template}
        />
      </TemplateFields>
      {template && (
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={() => confirmAndDelete(template.name)}
        />
      )}
    </EditorScreen>
  );
}
