import type { UseQueryResult } from '@tanstack/react-query';

import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { useWorkspace } from '@/hooks/use-workspace';
import { findRow } from '@/lib/db/find-row';
import { transactions } from '@/lib/db/schema/finance';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { findDefaultAccount, LAST_ACCOUNT_ID_SETTING, listAccounts } from '@/lib/finance/accounts';
import {
  buildNewTransactionValues,
  buildTransactionFormValues,
  type TransactionFormValues,
} from '@/lib/finance/transaction-form';
import { t } from '@/lib/i18n';

/** Loads the editor's initial values once: the stored transaction, or a new one for today. */
export function useTransactionDefaults(
  transactionId: string | undefined,
): UseQueryResult<TransactionFormValues> {
  const { deviceSettings } = useWorkspace();
  const { locale } = useFormatter();
  const baseCurrency = useProfile().base_currency;
  const today = useToday();
  return useLocalQuery({
    key: ['transactions', 'defaults', transactionId],
    tables: [],
    async read(db) {
      const accounts = await listAccounts(db);
      if (!transactionId) {
        const account = findDefaultAccount(
          accounts,
          deviceSettings.getValue(LAST_ACCOUNT_ID_SETTING),
        );
        return buildNewTransactionValues(account ?? { id: '', currency: baseCurrency }, today);
      }
      const transaction = await findRow(db, transactions, transactionId);
      if (!transaction) throw new UserFacingError(t('errors.rowDeleted'));
      return buildTransactionFormValues(transaction, accounts, locale);
    },
  });
}
