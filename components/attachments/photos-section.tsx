import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { type PhotoCollection, usePhotos } from '@/hooks/attachments/use-photos';
import type { AttachmentOwnerType } from '@/lib/db/schema/attachments';

import { PhotoGrid } from './photo-grid';

export function PhotosSection({ collection }: { collection: PhotoCollection }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('attachments.title')}>
      <Card>
        <PhotoGrid collection={collection} columnCount={4} />
      </Card>
    </Section>
  );
}

interface StoredPhotosSectionProps {
  ownerType: AttachmentOwnerType;
  ownerId: string;
}

/** For a detail screen, where each change is saved at once. */
export function StoredPhotosSection({
  ownerType,
  ownerId,
}: StoredPhotosSectionProps): ReactElement {
  return <PhotosSection collection={usePhotos(ownerType, ownerId)} />;
}
