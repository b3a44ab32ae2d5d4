import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SettingsRow, SwitchRow } from '@/components/ui/settings-row';
import { useSourceAccess } from '@/hooks/contacts/use-source-access';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { countLinks } from '@/lib/contacts/links';
import { setWriteBack, WRITE_BACK_SINCE } from '@/lib/contacts/sync-settings';
import { clients } from '@/lib/db/schema/clients';
import { contactLinks, type ContactSource } from '@/lib/db/schema/contacts';

import { SourceAccessBanner } from './source-access-banner';
import { SourceSyncActions } from './source-sync-actions';

export function SourceSyncSection({ source }: { source: ContactSource }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const runAction = useRunAction();
  const access = useSourceAccess(source);
  const [writeBackSince] = useDeviceSetting(WRITE_BACK_SINCE[source]);
  const { data: linkCount = 0 } = useLocalQuery({
    key: ['contacts', 'linkCount', source],
    tables: [clients, contactLinks],
    read: (db) => countLinks(db, source),
  });
  const title = t(`contacts.sources.${source}`);
  const isInUse = source === 'google' || linkCount > 0 || writeBackSince !== null;

  async function openImport(): Promise<void> {
    if (await access.request()) navigation.navigate('ContactImport', { source });
  }

  async function changeWriteBack(isEnabled: boolean): Promise<void> {
    if (!isEnabled || (await access.request())) await setWriteBack(workspace, source, isEnabled);
  }

  if (!access.isOffered) return null;
  if (access.isDenied) {
    return (
      <Section title={title}>
        <SourceAccessBanner source={source} />
      </Section>
    );
  }
  return (
    <Section title={title}>
      <RowGroup>
        <SettingsRow
          icon="account-arrow-down-outline"
          title={t('contacts.sync.choose')}
          value={t('contacts.sync.linkedCount', { count: linkCount })}
          onPress={() => runAction(openImport)}
        />
        <SwitchRow
          icon="account-arrow-up-outline"
          title={t(`contacts.sync.writeBack.${source}`)}
          description={t('contacts.sync.writeBackDescription')}
          value={writeBackSince !== null}
          onChange={(isEnabled) => runAction(() => changeWriteBack(isEnabled))}
        />
      </RowGroup>
      {access.isGranted && isInUse && <SourceSyncActions source={source} />}
    </Section>
  );
}
