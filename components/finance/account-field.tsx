import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/ui/field';
import { SelectField } from '@/components/ui/select-field';
import { useAccounts } from '@/hooks/finance/use-accounts';
import { useFormatter } from '@/hooks/use-formatter';
import type { Account } from '@/lib/db/schema/finance';

interface AccountFieldProps extends Partial<FieldProps> {
  accountId: string | null;
  onChange: (account: Account) => void;
}

/** Offers the active accounts, and the chosen one even if it is archived. */
export function AccountField({ accountId, onChange, ...props }: AccountFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { data: accounts = [] } = useAccounts();
  const options = accounts
    .filter((account) => !account.archived || account.id === accountId)
    .map((account) => ({
      value: account.id,
      label: account.name,
      description: formatMoney(account.balanceMinor, account.currency),
    }));
  return (
    <SelectField
      {...props}
      label={props.label ?? t('finance.account')}
      placeholder={t('finance.chooseAccount')}
      icon="wallet-outline"
      options={options}
      value={accountId}
      onChange={(selectedId) => {
        const account = accounts.find(({ id }) => id === selectedId);
        if (account) onChange(account);
      }}
    />
  );
}
