import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageBubble } from '@/components/reminders/templates/message-bubble';
import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useTemplatePreview } from '@/hooks/reminders/use-template-preview';
import type { ReminderSettings } from '@/lib/db/schema/messaging';

export function TemplatesSection({ settings }: { settings: ReminderSettings }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const previewText = useTemplatePreview(settings.reminder_template);
  return (
    <Section title={t('reminders.template.section')}>
      <RowGroup>
        <Column style={{ paddingBottom: SPACING.md }}>
          <SettingsRow
            icon="text-box-outline"
            title={t('reminders.template.reminderTitle')}
            value={t('common.edit')}
            onPress={() => navigation.navigate('ReminderTemplateEditor')}
          />
          <MessageBubble text={previewText} />
        </Column>
        <SettingsRow
          icon="text-box-multiple-outline"
          title={t('reminders.templates.title')}
          value={String(settings.message_templates.length)}
          onPress={() => navigation.navigate('MessageTemplates')}
        />
      </RowGroup>
    </Section>
  );
}
