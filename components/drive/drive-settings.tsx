import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { ScreenContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useUploadProgress } from '@/hooks/drive/use-upload-progress';
import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useGoogleConnection } from '@/hooks/google/use-google-connection';

import { DriveProblemBanner } from './drive-problem-banner';
import { UploadProgressCard } from './upload-progress-card';
import { WifiOnlySwitch } from './wifi-only-switch';

export function DriveSettings(): ReactElement {
  const { t } = useTranslation();
  const { status, disconnect } = useGoogleConnection('drive.file');
  const progressQuery = useUploadProgress();

  async function confirmAndDisconnect(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('drive.disconnect.title'),
      message: t('drive.disconnect.message'),
      confirmLabel: t('drive.disconnect.action'),
      isDestructive: true,
    });
    if (isConfirmed) await disconnect();
  }

  return (
    <QueryView query={progressQuery}>
      {(progress) => (
        <ScreenContent>
          <DriveProblemBanner />
          {(status === 'connected' || progress.pendingCount > 0) && (
            <UploadProgressCard {...progress} />
          )}
          <WifiOnlySwitch />
          <Text variant="caption" color="secondaryText">
            {t('drive.footnote', { folder: t('drive.folderName') })}
          </Text>
          <Button
            variant="destructive"
            label={t('drive.disconnect.action')}
            onPress={confirmAndDisconnect}
          />
        </ScreenContent>
      )}
    </QueryView>
  );
}
