import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { usePhotoStatus } from '@/hooks/attachments/use-photo-status';
import type { Photo } from '@/hooks/attachments/use-photos';
import { createStyles } from '@/hooks/use-theme';

import { PHOTO_STATUS_ICONS } from './photo-status-icons';

interface PhotoThumbnailProps {
  photo: Photo;
  label: string;
  onPress: () => void;
}

export function PhotoThumbnail({ photo, label, onPress }: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status } = usePhotoStatus(photo);
  const statusLabel = t(`attachments.status.${status}`);
  return (
    <Touchable
      accessibilityLabel={`${label}, ${statusLabel}`}
      onPress={onPress}
      style={styles.tile}
    >
      {photo.uri ? (
        <>
          <Image
            source={photo.uri}
            // A copy in the disk cache would outlive the deletion of the photo.
            cachePolicy="memory"
            accessibilityLabel={label}
            style={StyleSheet.absoluteFill}
          />
          {photo.attachment && (
            <View style={styles.statusBadge}>
              <Icon size={14} {...PHOTO_STATUS_ICONS[status]} />
            </View>
          )}
        </>
      ) : (
        <>
          <Icon {...PHOTO_STATUS_ICONS[status]} />
          <Text variant="tabLabel" color="secondaryText" align="center" numberOfLines={2}>
            {statusLabel}
          </Text>
        </>
      )}
    </Touchable>
  );
}

export function AddPhotoTile({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={t('attachments.add')}
      onPress={onPress}
      style={[styles.tile, styles.addTile]}
    >
      <Icon name="camera-plus-outline" size={24} color="primary" />
      <Text variant="tabLabel" color="primary" align="center">
        {t('attachments.addShort')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
  addTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  statusBadge: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
}));
