import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectChip } from '@/components/ui/select-chip';
import { useAccounts } from '@/hooks/finance/use-accounts';
import { useFormatter } from '@/hooks/use-formatter';

interface AccountChipProps {
  /** Undefined includes every account. */
  value: string | undefined;
  onChange: (accountId: string | undefined) => void;
}

export function AccountChip(props: AccountChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { data: accounts = [] } = useAccounts();
  const accountOptions = accounts.map(({ id, name, archived, balanceMinor, currency }) => ({
    value: id,
    label: name,
    description: archived ? t('common.archived') : formatMoney(balanceMinor, currency),
  }));
  return (
    <SelectChip
      {...props}
      title={t('finance.account')}
      icon="wallet-outline"
      options={[{ value: undefined, label: t('finance.allAccounts') }, ...accountOptions]}
    />
  );
}
