import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { usePendingAction } from '@/hooks/use-pending-action';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { restorePurchases } from '@/lib/billing/purchases';

function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();

  async function restoreAndReport(): Promise<void> {
    const isPaid = await restorePurchases(workspace);
    showSnackbar({ text: t(isPaid ? 'subscription.restore.done' : 'subscription.restore.none') });
  }

  const { start, isPending } = usePendingAction(restoreAndReport);
  const label = t('subscription.restore.action');
  return <Button variant="text" compact label={label} loading={isPending} onPress={start} />;
}

function LegalLink({ page }: { page: 'terms' | 'privacy' }): ReactElement | null {
  const { t } = useTranslation();
  const { legalUrls, systemActions } = useWorkspace().ports;
  const runAction = useRunAction();
  const url = legalUrls[page];
  if (!url) return null;
  return (
    <Button
      variant="text"
      compact
      label={t(`subscription.legal.${page}`)}
      onPress={() => runAction(() => systemActions.openUrl(url))}
    />
  );
}

export function SubscriptionLinks({ canRestore }: { canRestore: boolean }): ReactElement {
  return (
    <Row wrap gap="xl" justify="center">
      {canRestore && <RestoreButton />}
      <LegalLink page="terms" />
      <LegalLink page="privacy" />
    </Row>
  );
}
