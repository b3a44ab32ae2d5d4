import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/finance/accounts/account-section';
import { CurrencySection } from '@/components/finance/accounts/currency-section';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { useAccounts } from '@/hooks/finance/use-accounts';

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addAccount = (): void => navigation.navigate('AccountEditor');
  const addButton = (
    <IconButton
      variant="primary"
      icon="plus"
      accessibilityLabel={t('finance.accounts.newTitle')}
      onPress={addAccount}
    />
  );
  return (
    <Screen title={t('finance.accounts.title')} actions={addButton}>
      <QueryView query={useAccounts()}>
        {(accounts) => (
          <ScreenContent>
            <AccountSection
              title={t('finance.accounts.section')}
              accounts={accounts.filter((account) => !account.archived)}
            />
            {accounts.every((account) => account.archived) && (
              <EmptyState
                icon="wallet-outline"
                title={t('finance.accounts.empty.title')}
                message={t('finance.accounts.empty.message')}
                action={{ label: t('finance.accounts.empty.action'), onPress: addAccount }}
              />
            )}
            <CurrencySection />
            <AccountSection
              title={t('common.archived')}
              accounts={accounts.filter((account) => account.archived)}
            />
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
