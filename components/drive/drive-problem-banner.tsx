import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useGoogleConnection } from '@/hooks/google/use-google-connection';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { DRIVE_FAILURE_SETTING } from '@/lib/drive/drive-failure';

export function DriveProblemBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { status, connect } = useGoogleConnection('drive.file');
  const [failure, setFailure] = useDeviceSetting(DRIVE_FAILURE_SETTING);
  if (status === 'revoked') {
    return (
      <Banner
        color="error"
        title={t('drive.revoked.title')}
        message={t('drive.revoked.message')}
        action={{ label: t('drive.revoked.action'), onPress: connect }}
      />
    );
  }
  if (!failure) return null;
  return (
    <Banner
      color={failure.cause === 'storageFull' ? 'error' : 'warning'}
      title={t(`drive.failure.${failure.cause}.title`)}
      message={t(`drive.failure.${failure.cause}.message`)}
      // Clearing the failure ends the backoff and triggers driveSyncJob.
      action={{ label: t('common.retry'), onPress: () => setFailure(null) }}
    />
  );
}
