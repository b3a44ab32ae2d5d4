import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InlineNotice } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { BRAND_COLORS, RADIUS } from '@/constants/theme';
import { useWorkspace } from '@/hooks/use-workspace';
import { buildLogoUrl, removeLogo, uploadLogo } from '@/lib/booking/page';
import { describeError } from '@/lib/errors/describe-error';

const PREVIEW_SIZE = 112;

interface LogoSheetProps {
  logoId: string | null;
  onDismiss: () => void;
}

export function LogoSheet({ logoId, onDismiss }: LogoSheetProps): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();

  async function pickLogo(): Promise<void> {
    const { imagePicker } = workspace.ports;
    const [image] = await imagePicker.pickImages({ source: 'library', maxCount: 1, format: 'png' });
    if (image) await uploadLogo(workspace, image);
  }

  const change = useMutation({
    mutationFn: (action: 'pick' | 'remove') =>
      action === 'pick' ? pickLogo() : removeLogo(workspace),
  });

  return (
    <Sheet title={t('booking.logo.title')} subtitle={t('booking.logo.hint')} onDismiss={onDismiss}>
      <Column align="center">
        {logoId ? (
          <Image
            source={buildLogoUrl(workspace, logoId)}
            accessibilityLabel={t('booking.logo.title')}
            contentFit="contain"
            style={styles.logo}
          />
        ) : (
          <IconTile icon="image-outline" size={PREVIEW_SIZE} />
        )}
      </Column>
      {change.error && <InlineNotice title={describeError(change.error)} />}
      <Column gap="sm">
        <Button
          icon="image-plus-outline"
          label={t('booking.logo.choose')}
          disabled={change.isPending}
          loading={change.isPending && change.variables === 'pick'}
          onPress={() => change.mutate('pick')}
        />
        {logoId !== null && (
          <Button
            variant="destructive"
            label={t('booking.logo.remove')}
            disabled={change.isPending}
            onPress={() => change.mutate('remove')}
          />
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: RADIUS.sheet,
    backgroundColor: BRAND_COLORS.onBrand,
  },
});
