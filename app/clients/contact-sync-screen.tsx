import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SourceSyncSection } from '@/components/contacts/source-sync-section';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { CONTACT_SOURCES } from '@/lib/contacts/sources';

export function ContactSyncScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('contacts.sync.title')}>
      <ScreenContent>
        <Text color="secondaryText">{t('contacts.sync.explanation')}</Text>
        {CONTACT_SOURCES.map((source) => (
          <SourceSyncSection key={source} source={source} />
        ))}
      </ScreenContent>
    </Screen>
  );
}
