import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettlementEditor } from '@/components/balances/settlement-editor';
import { EditorLoader } from '@/components/ui/editor-screen';
import { useLocalQuery } from '@/hooks/use-local-query';
import { loadPaymentContext, PAYMENT_CONTEXT_TABLES } from '@/lib/balances/payment-context';
import { findRow } from '@/lib/db/find-row';
import { transactions } from '@/lib/db/schema/finance';

type Props = StaticScreenProps<{ clientId: string; transactionId?: string }>;

export function SettlementEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { transactionId } = route.params;
  const title = t(transactionId ? 'balances.settle.editTitle' : 'balances.settle.title');
  const query = useLocalQuery({
    key: ['settlementEditor', transactionId],
    tables: PAYMENT_CONTEXT_TABLES,
    read: async (db) => ({
      context: await loadPaymentContext(db),
      savedSettlement: transactionId ? await findRow(db, transactions, transactionId) : null,
    }),
  });
  return (
    <EditorLoader title={title} query={query}>
      {(data) => <SettlementEditor title={title} {...route.params} {...data} />}
    </EditorLoader>
  );
}
