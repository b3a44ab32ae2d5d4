import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { requestAnswer, requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useFormatter } from '@/hooks/use-formatter';
import { useWorkspace } from '@/hooks/use-workspace';
import { listLinkedTransactions, type PaymentLink } from '@/lib/balances/payments';

interface RemovalRequest {
  link: PaymentLink;
  title: string;
  /** Without it, a charge that no client has paid is removed with no question. */
  deletionMessage?: string;
}

interface Removal {
  hasSettlement: boolean;
  keepsAsCredit: boolean;
}

/**
 * Returns a function that confirms the removal of a charge, and asks what becomes of a client's
 * payment for it. It resolves to null when the owner cancels.
 */
export function useConfirmChargeRemoval(): (request: RemovalRequest) => Promise<Removal | null> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatMoney } = useFormatter();

  function confirmDeletion(title: string, message: string): Promise<boolean> {
    const confirmLabel = t('common.delete');
    return requestConfirmation({ title, message, confirmLabel, isDestructive: true });
  }

  return async ({ link, title, deletionMessage }) => {
    const linkedRows = await listLinkedTransactions(store.db, link);
    const settlements = linkedRows.filter((row) => row.type === 'settlement');
    if (!settlements[0]) {
      const isConfirmed = !deletionMessage || (await confirmDeletion(title, deletionMessage));
      return isConfirmed ? { hasSettlement: false, keepsAsCredit: false } : null;
    }
    const paidMinor = sumBy(settlements, (row) => row.amount_minor);
    const amount = formatMoney(paidMinor, settlements[0].currency);
    const answer = await requestAnswer({
      title,
      message: t('balances.removal.message', { amount }),
      confirmLabel: t('balances.removal.delete'),
      alternativeLabel: t('balances.removal.keep'),
      isDestructive: true,
    });
    if (answer === 'cancel') return null;
    return { hasSettlement: true, keepsAsCredit: answer === 'alternative' };
  };
}
