import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CURRENCY_OPTIONS } from '@/components/ui/currency-options';
import { EditorScreen } from '@/components/ui/editor-screen';
import { Section } from '@/components/ui/section';
import { FormSelectField } from '@/components/ui/select-field';
import { SwitchRow } from '@/components/ui/settings-row';
import { FormAmountField, FormTextField } from '@/components/ui/text-field';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useProfile } from '@/hooks/use-profile';
import { useSetArchived } from '@/hooks/use-set-archived';
import { useWorkspace } from '@/hooks/use-workspace';
import { accounts } from '@/lib/db/schema/finance';
import {
  type AccountFormValues,
  buildAccountFormValues,
  createAccountSchema,
} from '@/lib/finance/account-form';
import { type AccountWithBalance, saveAccount } from '@/lib/finance/accounts';

interface AccountEditorProps {
  title: string;
  accountId: string | undefined;
  account?: AccountWithBalance;
}

export function AccountEditor({ title, accountId, account }: AccountEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useWorkspace();
  const { locale } = useFormatter();
  const currency = useProfile().base_currency;
  const setArchived = useSetArchived(accounts);
  const editor = useEditorForm({
    schema: (values: AccountFormValues) => createAccountSchema(values.currency, locale),
    defaultValues: account
      ? buildAccountFormValues(account, locale)
      : { name: '', currency, opening_balance: '', is_debt: false },
    editedRow: { table: accounts, id: accountId },
    onSave: (input) => store.write((writer) => saveAccount(writer, input, accountId)),
  });
  const { control } = editor.form;
  const { field: debtField } = useController({ control, name: 'is_debt' });

  return (
    <EditorScreen title={title} editor={editor}>
      <Section title={t('common.details')}>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('common.name')}
            placeholder={t('finance.accounts.namePlaceholder')}
            autoFocus={!account}
          />
          <FormSelectField
            control={control}
            name="currency"
            label={t('common.currency')}
            options={CURRENCY_OPTIONS}
            disabled={account?.hasHistory}
            hint={account?.hasHistory ? t('finance.accounts.currencyFixed') : undefined}
          />
          <FormAmountField
            control={control}
            name="opening_balance"
            label={t('finance.accounts.openingBalance')}
            placeholder="0"
            hint={t('finance.accounts.openingBalanceHint')}
          />
          <SwitchRow
            title={t('finance.accounts.debt')}
            description={t('finance.accounts.debtHint')}
            value={debtField.value}
            onChange={debtField.onChange}
          />
        </Card>
      </Section>
      {account && (
        <Button
          variant="outlined"
          icon={account.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
          label={t(account.archived ? 'common.restore' : 'common.archive')}
          onPress={async () => {
            if (await setArchived(account, !account.archived)) navigation.goBack();
          }}
        />
      )}
    </EditorScreen>
  );
}
