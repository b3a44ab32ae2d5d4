import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useFormatter } from '@/hooks/use-formatter';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { type Transaction, transactions } from '@/lib/db/schema/finance';

interface DeleteSettlementButtonProps {
  settlement: Transaction;
  onDeleted: () => void;
}

export function DeleteSettlementButton(props: DeleteSettlementButtonProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatMoney } = useFormatter();
  const runAction = useRunAction();
  const { id, amount_minor, currency } = props.settlement;

  async function deleteSettlement(): Promise<void> {
    const direction = amount_minor < 0 ? 'refund' : 'payment';
    const amount = formatMoney(Math.abs(amount_minor), currency);
    const isConfirmed = await requestConfirmation({
      title: t(`balances.settle.deleteTitle.${direction}`, { amount }),
      message: t('common.deleteItem.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await runAction(() =>
      store.write((writer) => writer.deleteRows(transactions, [id])),
    );
    if (isDeleted) props.onDeleted();
  }

  return (
    <Button
      variant="destructive"
      icon="trash-can-outline"
      label={t('common.delete')}
      onPress={deleteSettlement}
    />
  );
}
