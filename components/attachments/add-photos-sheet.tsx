import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { PermissionBanner } from '@/components/ui/permission-banner';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useDependencies } from '@/hooks/use-dependencies';
import { usePendingAction } from '@/hooks/use-pending-action';
import { usePermission } from '@/hooks/use-permission';
import type { ImageSource, PickedImage } from '@/lib/ports/image-picker';

const MAX_SELECTION_COUNT = 10;

interface AddPhotosSheetProps {
  onAdd: (images: PickedImage[]) => Promise<void>;
  onDismiss: () => void;
}

/** Stays open during compression, so that an editor is not saved before its photos arrive. */
export function AddPhotosSheet({ onAdd, onDismiss }: AddPhotosSheetProps): ReactElement {
  const { t } = useTranslation();
  const { imagePicker } = useDependencies();
  const cameraPermission = usePermission('camera', imagePicker.cameraPermission);
  const isCameraDenied = cameraPermission.status === 'denied';

  async function pickImages(source: ImageSource): Promise<void> {
    if (source === 'camera' && !(await cameraPermission.request())) return;
    const maxCount = MAX_SELECTION_COUNT;
    await onAdd(await imagePicker.pickImages({ source, maxCount, format: 'jpeg' }));
    onDismiss();
  }

  const { start: selectSource, isPending: isPicking } = usePendingAction(pickImages);

  return (
    <Sheet title={t('attachments.add')} onDismiss={onDismiss}>
      {isCameraDenied && !isPicking && (
        <PermissionBanner
          icon="camera-off-outline"
          title={t('attachments.cameraDenied.title')}
          message={t('attachments.cameraDenied.message')}
        />
      )}
      {isPicking ? (
        <Column gap="md" align="center" style={{ padding: SPACING.xl }}>
          <ActivityIndicator aria-label={t('attachments.preparing')} />
          <Text color="secondaryText">{t('attachments.preparing')}</Text>
        </Column>
      ) : (
        <Column>
          {!isCameraDenied && (
            <SettingsRow
              icon="camera-outline"
              title={t('attachments.camera')}
              onPress={() => selectSource('camera')}
            />
          )}
          <SettingsRow
            icon="image-multiple-outline"
            title={t('attachments.library')}
            description={t('attachments.libraryLimit', { count: MAX_SELECTION_COUNT })}
            onPress={() => selectSource('library')}
          />
        </Column>
      )}
    </Sheet>
  );
}
