import { useNavigation } from '@react-navigation/native';
import { isNotNil, sum } from 'es-toolkit';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SIZES } from '@/constants/theme';
import { useRates } from '@/hooks/rates/use-rates';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import type { AccountWithBalance } from '@/lib/finance/accounts';
import { createConverter } from '@/lib/rates/converter';

interface AccountSectionProps {
  title: string;
  accounts: AccountWithBalance[];
}

export function AccountSection({ title, accounts }: AccountSectionProps): ReactElement | null {
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const baseCurrency = useProfile().base_currency;
  const today = useToday();
  const convert = createConverter(useRates([], today), baseCurrency);
  if (accounts.length === 0) return null;

  /** Returns undefined when a rate is missing. */
  function formatBaseTotal(summedAccounts: AccountWithBalance[]): string | undefined {
    const amounts = summedAccounts.map((row) => convert(row.balanceMinor, row.currency, today));
    return amounts.every(isNotNil) ? formatMoney(sum(amounts), baseCurrency) : undefined;
  }

  return (
    <Section title={title} detail={formatBaseTotal(accounts)}>
      <RowGroup>
        {accounts.map((account) => (
          <ListRow
            key={account.id}
            plain
            leading={<IconTile icon="wallet-outline" size={SIZES.touchTarget} />}
            title={account.name}
            subtitle={account.currency}
            amount={formatMoney(account.balanceMinor, account.currency)}
            amountColor={account.balanceMinor < 0 ? 'error' : 'text'}
            amountCaption={
              account.currency === baseCurrency ? undefined : formatBaseTotal([account])
            }
            onPress={() => navigation.navigate('AccountEditor', { accountId: account.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
