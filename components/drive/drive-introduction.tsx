import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ScreenContent } from '@/components/ui/screen';
import { useGoogleConnection } from '@/hooks/google/use-google-connection';
import { useIntegrations } from '@/hooks/settings/use-integrations';

import { WifiOnlySwitch } from './wifi-only-switch';

export function DriveIntroduction(): ReactElement {
  const { t } = useTranslation();
  const { connect, isConnecting } = useGoogleConnection('drive.file');
  if (useIntegrations().google === false) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('drive.notConfigured.title')}
        message={t('drive.notConfigured.message')}
      />
    );
  }
  return (
    <ScreenContent>
      <EmptyState
        icon="google-drive"
        title={t('drive.introduction.title')}
        message={t('drive.introduction.message')}
        action={{ label: t('drive.connect'), loading: isConnecting, onPress: connect }}
      />
      <WifiOnlySwitch />
    </ScreenContent>
  );
}
