import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SourceAccessBanner } from '@/components/contacts/source-access-banner';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { useSourceAccess } from '@/hooks/contacts/use-source-access';
import { useRunAction } from '@/hooks/use-run-action';
import type { ContactSource } from '@/lib/db/schema/contacts';

const SOURCE_ICONS = { phone: 'contacts-outline', google: 'google' } as const;

export function ImportSourceSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const access = { phone: useSourceAccess('phone'), google: useSourceAccess('google') };

  async function openContactImport(source: ContactSource): Promise<void> {
    if (!(await access[source].request())) return;
    onDismiss();
    navigation.navigate('ContactImport', { source });
  }

  function openScreen(name: 'FileImport' | 'ContactSync'): void {
    onDismiss();
    navigation.navigate(name);
  }

  const renderSource = (source: ContactSource): ReactElement => (
    <SettingsRow
      icon={SOURCE_ICONS[source]}
      title={t(`contacts.sources.${source}`)}
      description={t(
        access[source].isConnecting
          ? 'contacts.connecting'
          : `contacts.sourceDescriptions.${source}`,
      )}
      onPress={() => runAction(() => openContactImport(source))}
    />
  );

  return (
    <Sheet title={t('imports.action')} onDismiss={onDismiss}>
      <SourceAccessBanner source="phone" />
      <Column>
        {!access.phone.isDenied && renderSource('phone')}
        {access.google.isOffered && renderSource('google')}
        <SettingsRow
          icon="file-table-outline"
          title={t('imports.file.source')}
          description={t('imports.file.description')}
          onPress={() => openScreen('FileImport')}
        />
        <SettingsRow
          icon="account-sync-outline"
          title={t('contacts.sync.title')}
          description={t('contacts.sync.description')}
          onPress={() => openScreen('ContactSync')}
        />
      </Column>
    </Sheet>
  );
}
