import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useRemoveRefusedPayment } from '@/hooks/balances/use-remove-refused-payment';
import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useFormatter } from '@/hooks/use-formatter';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import type { SyncOp } from '@/lib/db/schema/sync';
import { describeOp } from '@/lib/sync/describe-op';
import { retryRejectedOp } from '@/lib/sync/rejected-ops';

export function RejectedOpCard({ op }: { op: SyncOp }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, syncEngine } = useWorkspace();
  const runAction = useRunAction();
  const removeRefusedPayment = useRemoveRefusedPayment();
  const name = describeOp(op, useFormatter());
  const reason = op.error ?? 'invalid';

  async function discardOp(): Promise<void> {
    const title = t('sync.discard.title', { name });
    const isConfirmed = await requestConfirmation({
      title,
      message: t('sync.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await removeRefusedPayment(op, title))) return;
    await syncEngine.discardRejectedOp(op.id);
    // The status card shows a failed sync.
    syncEngine.runSync().catch(noop);
  }

  return (
    <Card>
      <Row gap="sm" justify="space-between" align="flex-start">
        <Text variant="rowTitle">{name}</Text>
        <Badge color="warning" label={t(`sync.rejections.${reason}.label`)} />
      </Row>
      <Text color="secondaryText">{t(`sync.rejections.${reason}.message`)}</Text>
      <Row gap="sm">
        {reason === 'over_limit' ? (
          <Button
            fill
            variant="tonal"
            label={t('subscription.seePlans')}
            onPress={() => navigation.navigate('Subscription')}
          />
        ) : (
          <Button
            fill
            variant="tonal"
            label={t('common.retry')}
            onPress={() => runAction(() => store.write((writer) => retryRejectedOp(writer, op.id)))}
          />
        )}
        <Button
          fill
          variant="destructive"
          label={t('common.discard.confirm')}
          onPress={() => runAction(discardOp)}
        />
      </Row>
    </Card>
  );
}
