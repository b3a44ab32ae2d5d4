import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { QrCode } from '@/components/ui/qr-code';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useSyncSummary } from '@/hooks/sync/use-sync-summary';
import { useRunAction } from '@/hooks/use-run-action';
import { useTheme } from '@/hooks/use-theme';
import { useWorkspace } from '@/hooks/use-workspace';
import { buildPageUrl } from '@/lib/booking/page';

const THUMBNAIL_SIZE = 68;

export function LinkCard({ slug }: { slug: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const workspace = useWorkspace();
  const runAction = useRunAction();
  const { condition, pendingOpCount } = useSyncSummary();
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);
  const { systemActions } = workspace.ports;
  const url = buildPageUrl(workspace, slug);

  async function copyLink(): Promise<void> {
    await systemActions.copyText(url);
    showSnackbar({ text: t('booking.link.copied') });
  }

  return (
    <Card style={{ backgroundColor: colors.surfaceVariant }}>
      <Row gap="lg">
        <Touchable
          accessibilityLabel={t('booking.link.showQrCode')}
          onPress={() => setIsQrCodeOpen(true)}
        >
          <QrCode value={url} size={THUMBNAIL_SIZE} />
        </Touchable>
        <Column fill gap="xs">
          <Text variant="section">{t('booking.link.title')}</Text>
          <Text selectable color="primary">
            {url.replace(/^https?:\/\//, '')}
          </Text>
        </Column>
      </Row>
      <Row gap="sm">
        <Button
          fill
          icon="share-variant-outline"
          label={t('common.share')}
          accessibilityLabel={t('booking.link.shareLabel')}
          onPress={() =>
            runAction(() => systemActions.shareText(t('booking.link.shareText', { url })))
          }
        />
        <Button
          fill
          variant="outlined"
          icon="content-copy"
          label={t('booking.link.copy')}
          accessibilityLabel={t('booking.link.copyLabel')}
          onPress={() => runAction(copyLink)}
        />
        <IconButton
          icon="open-in-new"
          accessibilityLabel={t('booking.link.openLabel')}
          onPress={() => runAction(() => systemActions.openUrl(url))}
        />
      </Row>
      {condition === 'offline' && pendingOpCount > 0 && (
        <InlineNotice icon="cloud-off-outline" title={t('booking.link.unsynced')} />
      )}
      {isQrCodeOpen && (
        <Sheet
          title={t('booking.link.qrTitle')}
          subtitle={t('booking.link.qrHint')}
          onDismiss={() => setIsQrCodeOpen(false)}
        >
          <QrCode value={url} />
          <Text selectable color="secondaryText" align="center">
            {url}
          </Text>
        </Sheet>
      )}
    </Card>
  );
}
