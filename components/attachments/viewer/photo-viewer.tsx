import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import type { Photo } from '@/hooks/attachments/use-photos';
import { confirmDeletion } from '@/hooks/feedback/confirmation-store';
import { useDependencies } from '@/hooks/use-dependencies';
import { useRunAction } from '@/hooks/use-run-action';

import { PhotoCaption } from './photo-caption';
import { UnavailablePhoto } from './unavailable-photo';
import { VIEWER_COLORS, ViewerButton, ViewerText } from './viewer-controls';
import { ZoomableImage } from './zoomable-image';

interface PhotoViewerProps {
  photos: Photo[];
  /** The viewer is closed unless this is the id of one of `photos`. */
  photoId: string | null;
  onChangePhoto: (photoId: string | null) => void;
  onDelete: (photoId: string) => Promise<void>;
}

export function PhotoViewer({
  photos,
  photoId,
  onChangePhoto,
  onDelete,
}: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const { imageFiles } = useDependencies();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const runAction = useRunAction();
  const insets = useSafeAreaInsets();
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  if (!photo || !isFocused) return null;

  const { id, uri } = photo;
  const title = t('attachments.position', { position: index + 1, total: photos.length });
  const closeViewer = (): void => onChangePhoto(null);
  const moveBy = (offset: number): void => onChangePhoto(photos[index + offset]?.id ?? id);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('attachments.delete.title'),
      message: t('attachments.delete.message'),
    });
    if (!isConfirmed) return;
    await onDelete(id);
    onChangePhoto((photos[index + 1] ?? photos[index - 1])?.id ?? null);
  }

  return (
    <Portal>
      <StatusBar style="light" />
      <Modal
        visible
        onDismiss={closeViewer}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Row gap="sm" style={styles.bar}>
          <ViewerButton
            icon="close"
            accessibilityLabel={t('attachments.close')}
            onPress={closeViewer}
          />
          <Row fill>
            <ViewerText role="heading" variant="rowTitle">
              {title}
            </ViewerText>
          </Row>
          {uri !== null && (
            <ViewerButton
              icon="share-variant-outline"
              accessibilityLabel={t('attachments.share')}
              onPress={() => runAction(() => imageFiles.shareImage(uri))}
            />
          )}
          <ViewerButton
            icon="trash-can-outline"
            accessibilityLabel={t('attachments.delete.action')}
            onPress={() => runAction(confirmAndDelete)}
          />
        </Row>
        <Column fill style={styles.stage}>
          {uri === null ? (
            <UnavailablePhoto photo={photo} onOpenDrive={() => navigation.navigate('Drive')} />
          ) : (
            <ZoomableImage key={id} uri={uri} label={title} onSwipe={moveBy} />
          )}
        </Column>
        <Row gap="sm" style={styles.bar}>
          <ViewerButton
            icon="chevron-left"
            accessibilityLabel={t('attachments.previous')}
            disabled={index === 0}
            onPress={() => moveBy(-1)}
          />
          <PhotoCaption photo={photo} />
          <ViewerButton
            icon="chevron-right"
            accessibilityLabel={t('attachments.next')}
            disabled={index === photos.length - 1}
            onPress={() => moveBy(1)}
          />
        </Row>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  content: { flex: 1, backgroundColor: VIEWER_COLORS.background },
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  stage: { overflow: 'hidden' },
});
