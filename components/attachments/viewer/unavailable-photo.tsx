import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PHOTO_STATUS_ICONS } from '@/components/attachments/photo-status-icons';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { usePhotoStatus } from '@/hooks/attachments/use-photo-status';
import type { Photo } from '@/hooks/attachments/use-photos';
import type { PhotoStatus } from '@/lib/attachments/photo-status';

import { VIEWER_COLORS, ViewerText } from './viewer-controls';

interface UnavailablePhotoProps {
  photo: Photo;
  onOpenDrive: () => void;
}

/** Says why `photo` is not on this device, and offers the next step. */
export function UnavailablePhoto({ photo, onOpenDrive }: UnavailablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const { status, retryDownload } = usePhotoStatus(photo);
  const explanations: Partial<Record<PhotoStatus, string>> = t('attachments.explanation', {
    returnObjects: true,
  });
  return (
    <Column fill gap="md" align="center" justify="center" style={{ padding: SPACING.xxl }}>
      <Icon
        name={PHOTO_STATUS_ICONS[status].name}
        size={48}
        colorValue={VIEWER_COLORS.secondaryText}
      />
      <ViewerText variant="section">{t(`attachments.status.${status}`)}</ViewerText>
      <ViewerText color="secondaryText">{explanations[status]}</ViewerText>
      {status === 'needsDrive' && <Button label={t('drive.setUp')} onPress={onOpenDrive} />}
      {status === 'downloadFailed' && <Button label={t('common.retry')} onPress={retryDownload} />}
    </Column>
  );
}
