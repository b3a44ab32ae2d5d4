import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

export function NoteSection({ note }: { note: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!note) return null;
  return (
    <Section title={t('common.note')}>
      <Card>
        <Row gap="md">
          <IconTile icon="note-text-outline" />
          <Text selectable>{note}</Text>
        </Row>
      </Card>
    </Section>
  );
}
