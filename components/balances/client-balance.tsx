import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Skeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { SIZES } from '@/constants/theme';
import { useBalances } from '@/hooks/balances/use-balances';
import { useProfile } from '@/hooks/use-profile';

import { BalanceAmount } from './balance-amount';

interface ClientBalanceProps {
  clientId: string;
  showsStatementButton?: boolean;
}

/** The client's balance in each currency, with the Settle button beside or below it. */
export function ClientBalance({
  clientId,
  showsStatementButton,
}: ClientBalanceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const zeroBalance = { currency: useProfile().base_currency, balance_minor: 0 };
  return (
    <Row wrap gap="sm" justify="flex-end">
      <Column gap="sm" style={styles.balances}>
        <QueryView query={useBalances()} skeleton={<Skeleton width="60%" height={SIZES.button} />}>
          {(balancesByClient) =>
            (balancesByClient[clientId] ?? [zeroBalance]).map(({ currency, balance_minor }) => (
              <BalanceAmount key={currency} balanceMinor={balance_minor} currency={currency} />
            ))
          }
        </QueryView>
      </Column>
      <Row gap="sm">
        {showsStatementButton && (
          <IconButton
            icon="text-box-outline"
            accessibilityLabel={t('balances.statement.title')}
            onPress={() => navigation.navigate('ClientStatement', { clientId })}
          />
        )}
        <Button
          label={t('balances.settle.title')}
          onPress={() => navigation.navigate('SettlementEditor', { clientId })}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ balances: { flexGrow: 1, maxWidth: '100%' } });
