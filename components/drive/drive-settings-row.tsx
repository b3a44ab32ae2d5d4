import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { useGoogleConnection } from '@/hooks/google/use-google-connection';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { useLocalQuery } from '@/hooks/use-local-query';
import { ATTACHMENT_TABLES, countPendingUploads } from '@/lib/attachments/queries';
import { DRIVE_FAILURE_SETTING } from '@/lib/drive/drive-failure';

function useDriveSummary(): string {
  const { t } = useTranslation();
  const { status } = useGoogleConnection('drive.file');
  const [failure] = useDeviceSetting(DRIVE_FAILURE_SETTING);
  const { data: count = 0 } = useLocalQuery({
    key: ['pendingUploadCount'],
    tables: ATTACHMENT_TABLES,
    read: countPendingUploads,
  });
  if (status === 'disconnected') return t('common.off');
  if (status === 'revoked') return t('drive.summary.revoked');
  if (failure?.cause === 'storageFull') return t('drive.summary.storageFull');
  return count > 0 ? t('drive.summary.pending', { count }) : t('common.on');
}

export function DriveSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="google-drive"
      title={t('drive.title')}
      value={useDriveSummary()}
      onPress={() => navigation.navigate('Drive')}
    />
  );
}
