import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SIZES } from '@/constants/theme';
import type { UploadProgress } from '@/hooks/drive/use-upload-progress';

export function UploadProgressCard({
  uploadedCount,
  pendingCount,
  needsWifi,
}: UploadProgress): ReactElement {
  const { t } = useTranslation();
  const isComplete = pendingCount === 0;
  const totalCount = uploadedCount + pendingCount;
  const pendingKey = needsWifi ? 'drive.progress.needsWifi' : 'drive.progress.pending';
  const summary = isComplete
    ? t('drive.progress.stored', { count: uploadedCount })
    : t('drive.progress.uploaded', { uploadedCount, totalCount });
  return (
    <Card>
      <Row gap="md">
        <IconTile
          icon={isComplete ? 'cloud-check-outline' : 'cloud-upload-outline'}
          size={SIZES.touchTarget}
        />
        <Column fill>
          <Text variant="rowTitle">
            {isComplete ? t('drive.progress.complete') : t(pendingKey, { count: pendingCount })}
          </Text>
          <Text color="secondaryText">{summary}</Text>
        </Column>
      </Row>
      {!isComplete && (
        <ProgressBar progress={uploadedCount / totalCount} accessibilityLabel={summary} />
      )}
    </Card>
  );
}
