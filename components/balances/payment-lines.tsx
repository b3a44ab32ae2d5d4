import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionLabels } from '@/components/finance/transaction-labels';
import { AmountLine } from '@/components/ui/amount-line';
import { Row } from '@/components/ui/stack';
import { useAccounts } from '@/hooks/finance/use-accounts';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { getUnpaidAmount } from '@/lib/balances/payment-form';
import {
  isTip,
  listLinkedTransactions,
  type PaymentLink,
  summarizePayment,
} from '@/lib/balances/payments';
import { transactions } from '@/lib/db/schema/finance';

import { CurrentBalanceLine } from './current-balance-line';

interface PaymentLinesProps {
  link: PaymentLink;
  chargeMinor: number;
  currency: string;
  clientId: string | null;
}

/** What was paid together with a charge, and what went on the client's balance. */
export function PaymentLines(props: PaymentLinesProps): ReactElement | null {
  const { link, chargeMinor, currency, clientId } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { data: accounts } = useAccounts();
  const { data: linkedRows } = useLocalQuery({
    key: ['linkedTransactions', link],
    tables: [transactions],
    read: (db) => listLinkedTransactions(db, link),
  });
  if (!linkedRows || !accounts) return null;

  const unpaidMinor = getUnpaidAmount(chargeMinor, summarizePayment(linkedRows));
  const mainTransaction = linkedRows.find((row) => !isTip(row));
  return (
    <>
      {linkedRows.map((row) => (
        <AmountLine
          key={row.id}
          label={t(isTip(row) ? 'balances.payment.tip' : 'balances.payment.paid', {
            account: accounts.find(({ id }) => id === row.account_id)?.name ?? '',
          })}
          amount={formatMoney(row.amount_minor, row.currency)}
        />
      ))}
      {(unpaidMinor > 0 || linkedRows.length === 0) && (
        <AmountLine
          label={t(clientId ? 'balances.payment.onBalance' : 'balances.payment.unrecorded')}
          amount={formatMoney(unpaidMinor, currency)}
        />
      )}
      {unpaidMinor < 0 && clientId !== null && (
        <AmountLine
          label={t('balances.payment.towardBalance')}
          amount={formatMoney(-unpaidMinor, currency)}
        />
      )}
      {unpaidMinor !== 0 && clientId !== null && (
        <CurrentBalanceLine clientId={clientId} currency={currency} />
      )}
      {mainTransaction && (
        <Row>
          <TransactionLabels transaction={mainTransaction} />
        </Row>
      )}
    </>
  );
}
