import { useDeviceSetting } from '@/hooks/use-device-setting';
import { useFormatter } from '@/hooks/use-formatter';
import {
  buildPaymentFormValues,
  type PaymentFormValues,
  type PaymentTerms,
} from '@/lib/balances/payment-form';
import type { Payment } from '@/lib/balances/payments';
import type { Account } from '@/lib/db/schema/finance';
import { findDefaultAccount, LAST_ACCOUNT_ID_SETTING } from '@/lib/finance/accounts';

/** Returns `buildPaymentFormValues`, with the saved payment's account or else the default one. */
export function useBuildPaymentValues(
  accounts: Account[],
): (terms: PaymentTerms, savedPayment?: Payment | null) => PaymentFormValues {
  const { locale } = useFormatter();
  const [lastAccountId] = useDeviceSetting(LAST_ACCOUNT_ID_SETTING);
  return (terms, savedPayment) => {
    const account =
      accounts.find(({ id }) => id === savedPayment?.account_id) ??
      findDefaultAccount(accounts, lastAccountId, terms.currency);
    return buildPaymentFormValues({ terms, savedPayment, account, locale });
  };
}
