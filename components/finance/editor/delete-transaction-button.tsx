import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { confirmDeletion } from '@/hooks/feedback/confirmation-store';
import { useFormatter } from '@/hooks/use-formatter';
import { useRow } from '@/hooks/use-local-query';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { type Transaction, transactions } from '@/lib/db/schema/finance';

interface DeleteTransactionButtonProps {
  transactionId: string;
  onDeleted: () => void;
}

export function DeleteTransactionButton(props: DeleteTransactionButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatMoney } = useFormatter();
  const runAction = useRunAction();
  const { data: transaction } = useRow(transactions, props.transactionId);
  if (!transaction) return null;

  async function confirmAndDelete({ id, amount_minor, currency }: Transaction): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('finance.deleteTitle', { amount: formatMoney(amount_minor, currency) }),
      message: t('common.deleteItem.message'),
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
      onPress={() => confirmAndDelete(transaction)}
    />
  );
}
