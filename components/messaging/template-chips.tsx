import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { useReminderSettings } from '@/hooks/reminders/use-reminder-settings';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { APPOINTMENT_SUMMARY_TABLES } from '@/lib/appointments/queries';
import { getTemplateValues, type MessageContext } from '@/lib/messaging/queries';
import { canRenderTemplate, renderTemplate } from '@/lib/messaging/templates';

interface TemplateChipsProps {
  context: MessageContext;
  currentText: string;
  onSelect: (text: string) => void;
}

/** Omits the templates that name an appointment when the client has none. */
export function TemplateChips({
  context,
  currentText,
  onSelect,
}: TemplateChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: settings } = useReminderSettings();
  const { data: values } = useLocalQuery({
    key: ['messaging', 'templateValues', context],
    tables: APPOINTMENT_SUMMARY_TABLES,
    read: (db) => getTemplateValues(db, context, formatter),
    keepsPreviousData: true,
  });
  if (!settings || !values) return null;

  const templates = settings.message_templates
    .filter(({ text }) => canRenderTemplate(text, values))
    .map(({ name, text }) => ({ name, text: renderTemplate(text, values) }));
  if (templates.length === 0) return null;
  return (
    <Section title={t('messaging.templates')}>
      <Row wrap gap="sm">
        {templates.map(({ name, text }, index) => (
          <Chip
            key={index}
            label={name}
            selected={text === currentText}
            onPress={() => onSelect(text)}
          />
        ))}
      </Row>
    </Section>
  );
}
