import { compact, sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { requestAnswer, requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { useFormatter } from '@/hooks/use-formatter';
import { useWorkspace } from '@/hooks/use-workspace';
import { isTip, listLinkedTransactions, type PaymentLink } from '@/lib/balances/payments';

interface RemovalRequest {
  link: PaymentLink;
  title: string;
  /** Without it, a charge that no client has paid is removed with no question. */
  deletionMessage?: string;
}

interface Removal {
  hasClientPayment: boolean;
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
    // A charge that credit covered can have a tip and no settlement.
    const kind = settlements.length > 0 ? 'payment' : 'tip';
    const paidRows = kind === 'payment' ? settlements : linkedRows.filter(isTip);
    if (!paidRows[0]) {
      const isConfirmed = !deletionMessage || (await confirmDeletion(title, deletionMessage));
      return isConfirmed ? { hasClientPayment: false, keepsAsCredit: false } : null;
    }
    const paidMinor = sumBy(paidRows, (row) => row.amount_minor);
    const amount = formatMoney(paidMinor, paidRows[0].currency);
    const tip = kind === 'payment' ? linkedRows.find(isTip) : undefined;
    const tipMessage =
      tip &&
      t('balances.removal.includedTip', { amount: formatMoney(tip.amount_minor, tip.currency) });
    const answer = await requestAnswer({
      title,
      message: compact([t(`balances.removal.${kind}.message`, { amount }), tipMessage]).join(' '),
      confirmLabel: t(`balances.removal.${kind}.delete`),
      alternativeLabel: t(`balances.removal.${kind}.keep`),
      isDestructive: true,
    });
    if (answer === 'cancel') return null;
    return { hasClientPayment: true, keepsAsCredit: answer === 'alternative' };
  };
}
