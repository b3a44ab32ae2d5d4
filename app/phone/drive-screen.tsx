import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DriveIntroduction } from '@/components/drive/drive-introduction';
import { DriveSettings } from '@/components/drive/drive-settings';
import { Screen } from '@/components/ui/screen';
import { useGoogleConnection } from '@/hooks/google/use-google-connection';

export function DriveScreen(): ReactElement {
  const { t } = useTranslation();
  const { status } = useGoogleConnection('drive.file');
  return (
    <Screen title={t('drive.title')}>
      {status === 'disconnected' ? <DriveIntroduction /> : <DriveSettings />}
    </Screen>
  );
}
