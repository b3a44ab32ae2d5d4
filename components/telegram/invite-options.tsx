import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { QrCode } from '@/components/ui/qr-code';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDependencies } from '@/hooks/use-dependencies';
import { useRunAction } from '@/hooks/use-run-action';

interface InviteOptionsProps {
  url: string;
  onCompose: () => void;
}

export function InviteOptions({ url, onCompose }: InviteOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { systemActions } = useDependencies();
  const runAction = useRunAction();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <>
      <Column align="center" gap="sm">
        <QrCode value={url} size={176} />
        <Text variant="caption" color="secondaryText" align="center">
          {t('telegram.invite.validity')}
        </Text>
      </Column>
      <Column gap="sm">
        <Button icon="message-text-outline" label={t('telegram.invite.send')} onPress={onCompose} />
        <Row gap="sm">
          <Button
            fill
            variant="tonal"
            icon={isCopied ? 'check' : 'content-copy'}
            label={t(isCopied ? 'telegram.invite.copied' : 'telegram.invite.copy')}
            onPress={async () => setIsCopied(await runAction(() => systemActions.copyText(url)))}
          />
          <Button
            fill
            variant="tonal"
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => runAction(() => systemActions.shareText(url))}
          />
        </Row>
      </Column>
    </>
  );
}
