import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionEditor } from '@/components/finance/editor/transaction-editor';
import { EditorLoader } from '@/components/ui/editor-screen';
import { useTransactionDefaults } from '@/hooks/finance/use-transaction-defaults';

type Props = StaticScreenProps<{ transactionId?: string } | undefined>;

export function TransactionEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const transactionId = route.params?.transactionId;
  const title = t(transactionId ? 'finance.editTitle' : 'finance.newTitle');
  return (
    <EditorLoader title={title} query={useTransactionDefaults(transactionId)}>
      {(values) => (
        <TransactionEditor title={title} transactionId={transactionId} defaultValues={values} />
      )}
    </EditorLoader>
  );
}
