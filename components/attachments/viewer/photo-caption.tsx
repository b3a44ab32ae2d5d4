import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PHOTO_STATUS_ICONS } from '@/components/attachments/photo-status-icons';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { usePhotoStatus } from '@/hooks/attachments/use-photo-status';
import type { Photo } from '@/hooks/attachments/use-photos';
import { useFormatter } from '@/hooks/use-formatter';

import { VIEWER_COLORS, ViewerText } from './viewer-controls';

export function PhotoCaption({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { status } = usePhotoStatus(photo);
  const { name, color } = PHOTO_STATUS_ICONS[status];
  return (
    <Column fill align="center">
      {photo.attachment && (
        <ViewerText variant="control">{formatDateTime(photo.attachment.created_at)}</ViewerText>
      )}
      <Row gap="xs">
        <Icon name={name} size={14} colorValue={VIEWER_COLORS[color]} />
        <ViewerText variant="caption" color="secondaryText">
          {t(`attachments.status.${status}`)}
        </ViewerText>
      </Row>
    </Column>
  );
}
