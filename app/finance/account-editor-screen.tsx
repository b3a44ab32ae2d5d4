import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountEditor } from '@/components/finance/accounts/account-editor';
import { EditorLoader } from '@/components/ui/editor-screen';
import { useAccounts } from '@/hooks/finance/use-accounts';

type Props = StaticScreenProps<{ accountId?: string } | undefined>;

export function AccountEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const accountId = route.params?.accountId;
  const title = t(accountId ? 'finance.accounts.editTitle' : 'finance.accounts.newTitle');
  return (
    <EditorLoader title={title} query={useAccounts()}>
      {(accounts) => (
        <AccountEditor
          title={title}
          accountId={accountId}
          account={accounts.find(({ id }) => id === accountId)}
        />
      )}
    </EditorLoader>
  );
}
