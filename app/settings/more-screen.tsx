import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { useSignOut } from '@/hooks/settings/use-sign-out';
import { useSyncState } from '@/hooks/sync/use-sync-state';
import { useSyncSummary } from '@/hooks/sync/use-sync-summary';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { condition } = useSyncSummary();
  const email = useSyncState().data?.user.email;
  const signOut = useSignOut();
  return (
    <Screen kind="tab" title={t('common.tabs.More')}>
      <ScreenContent>
        <Section title={t('settings.appSection')}>
          <RowGroup>
            <SettingsRow
              icon="cloud-check-outline"
              title={t('sync.title')}
              value={t(`sync.conditions.${condition}.title`)}
              onPress={() => navigation.navigate('Sync')}
            />
            <SettingsRow
              icon="logout"
              title={t('settings.signOut.action')}
              value={email}
              onPress={signOut}
            />
          </RowGroup>
        </Section>
      </ScreenContent>
    </Screen>
  );
}
