import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { QueryView } from '@/components/ui/query-view';
import { Skeleton } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import type { PhotoCollection } from '@/hooks/attachments/use-photos';

import { AddPhotosSheet } from './add-photos-sheet';
import { AddPhotoTile, PhotoThumbnail } from './photo-thumbnail';
import { PhotoViewer } from './viewer/photo-viewer';

const TABLET_EXTRA_COLUMN_COUNT = 2;

interface PhotoGridProps {
  collection: PhotoCollection;
  /** On a phone. A tablet shows more. */
  columnCount: number;
}

export function PhotoGrid({ collection, ...props }: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const isTablet = useWindowDimensions().width >= SIZES.tabletMinWidth;
  const columnCount = props.columnCount + (isTablet ? TABLET_EXTRA_COLUMN_COUNT : 0);
  // Exact thirds can round to more than the row on Android, which would wrap the last column.
  const cellStyle = { width: `${100 / columnCount - 0.01}%`, padding: SPACING.xs } as const;

  function viewPhoto(id: string): void {
    Keyboard.dismiss();
    setViewedId(id);
  }

  function startAdding(): void {
    Keyboard.dismiss();
    setIsAdding(true);
  }

  return (
    <QueryView
      query={collection.query}
      skeleton={<Skeleton width={76} height={76} radius={RADIUS.control} />}
    >
      {(photos) => (
        <Row wrap style={{ margin: -SPACING.xs }}>
          <View style={cellStyle}>
            <AddPhotoTile onPress={startAdding} />
          </View>
          {photos.map((photo, index) => (
            <View key={photo.id} style={cellStyle}>
              <PhotoThumbnail
                photo={photo}
                label={t('attachments.position', { position: index + 1, total: photos.length })}
                onPress={() => viewPhoto(photo.id)}
              />
            </View>
          ))}
          {isAdding && (
            <AddPhotosSheet onAdd={collection.addImages} onDismiss={() => setIsAdding(false)} />
          )}
          <PhotoViewer
            photos={photos}
            photoId={viewedId}
            onChangePhoto={setViewedId}
            onDelete={collection.removePhoto}
          />
        </Row>
      )}
    </QueryView>
  );
}
