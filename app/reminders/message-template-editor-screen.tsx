import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageTemplateEditor } from '@/components/reminders/templates/message-template-editor';
import { EditorLoader } from '@/components/ui/editor-screen';
import { useReminderSettings } from '@/hooks/reminders/use-reminder-settings';

type Props = StaticScreenProps<{ templateName?: string } | undefined>;

export function MessageTemplateEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const templateName = route.params?.templateName;
  const title = t(templateName ? 'reminders.templates.editTitle' : 'reminders.templates.newTitle');
  return (
    <EditorLoader title={title} query={useReminderSettings()}>
      {({ message_templates }) => (
        <MessageTemplateEditor
          title={title}
          template={message_templates.find(({ name }) => name === templateName)}
        />
      )}
    </EditorLoader>
  );
}
