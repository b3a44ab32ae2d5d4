import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTemplatePreview } from '@/hooks/reminders/use-template-preview';
import { measureSms } from '@/lib/reminders/sms-segments';

import { MessageBubble } from './message-bubble';

export function TemplatePreview({ template }: { template: string }): ReactElement | null {
  const { t } = useTranslation();
  const text = useTemplatePreview(template);
  if (!text) return null;

  const { segmentCount, unicodeCharacter } = measureSms(text);
  return (
    <Section title={t('reminders.template.preview')}>
      <Card>
        <MessageBubble text={text} />
        <Row justify="space-between" gap="sm">
          <Text variant="caption" color="secondaryText" tabular>
            {t('reminders.template.characterCount', { count: [...text].length })}
          </Text>
          <Badge
            color={segmentCount > 1 ? 'warning' : 'primary'}
            label={t('reminders.template.segmentCount', { count: segmentCount })}
          />
        </Row>
        {unicodeCharacter && segmentCount > 1 ? (
          <Text variant="caption" color="secondaryText">
            {t('reminders.template.unicodeHint', { character: unicodeCharacter })}
          </Text>
        ) : null}
      </Card>
    </Section>
  );
}
