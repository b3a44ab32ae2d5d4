import { EDITOR_OPTIONS } from '@/app/navigation/route-options';

import { AccountEditorScreen } from './account-editor-screen';
import { AccountsScreen } from './accounts-screen';
import { ExchangeRatesScreen } from './exchange-rates-screen';
import { TransactionEditorScreen } from './transaction-editor-screen';
import { TreesScreen } from './trees-screen';

export const financeRoutes = {
  AccountEditor: { screen: AccountEditorScreen, options: EDITOR_OPTIONS },
  Accounts: { screen: AccountsScreen },
  ExchangeRates: { screen: ExchangeRatesScreen },
  TransactionEditor: { screen: TransactionEditorScreen, options: EDITOR_OPTIONS },
  Trees: { screen: TreesScreen },
};
