import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotosSection } from '@/components/attachments/photos-section';
import { Card } from '@/components/ui/card';
import { EditorScreen } from '@/components/ui/editor-screen';
import { Section } from '@/components/ui/section';
import { FormTextField } from '@/components/ui/text-field';
import { usePhotoDraft } from '@/hooks/attachments/use-photo-draft';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { useFormatter } from '@/hooks/use-formatter';
import { transactions } from '@/lib/db/schema/finance';
import { LAST_ACCOUNT_ID_SETTING } from '@/lib/finance/accounts';
import { saveTransaction } from '@/lib/finance/save-transaction';
import type { TransactionFormValues } from '@/lib/finance/transaction-form';
import { createTransactionSchema } from '@/lib/finance/transaction-schema';

import { AmountCard } from './amount-card';
import { DeleteTransactionButton } from './delete-transaction-button';
import { ExchangeSection } from './exchange-section';
import { ScopeControl, TypeControl } from './segmented-fields';
import { SplitsSection } from './splits-section';

interface TransactionEditorProps {
  title: string;
  transactionId?: string;
  defaultValues: TransactionFormValues;
}

export function TransactionEditor({
  transactionId,
  ...props
}: TransactionEditorProps): ReactElement {
  const { t } = useTranslation();
  const photos = usePhotoDraft('transaction', transactionId);
  const formatter = useFormatter();
  const [, setLastAccountId] = useDeviceSetting(LAST_ACCOUNT_ID_SETTING);
  const editor = useEditorForm({
    schema: (values: TransactionFormValues) => createTransactionSchema(values, formatter),
    defaultValues: props.defaultValues,
    hasExternalEdits: photos.isDirty,
    editedRow: { table: transactions, id: transactionId },
    async onSave(input) {
      await photos.saveWithOwner((writer) => saveTransaction(writer, input, transactionId));
      if (!transactionId && input.type !== 'transfer') setLastAccountId(input.account_id);
    },
  });
  const { control } = editor.form;
  const isTransfer = useWatch({ control, name: 'type' }) === 'transfer';

  return (
    <EditorScreen title={props.title} editor={editor}>
      <TypeControl />
      <AmountCard autoFocus={!transactionId} />
      <ExchangeSection />
      {!isTransfer && <SplitsSection />}
      <Section title={t('common.details')}>
        <Card>
          <ScopeControl />
          <FormTextField multiline control={control} name="note" label={t('common.note')} />
        </Card>
      </Section>
      <PhotosSection collection={photos} />
      {transactionId && (
        <DeleteTransactionButton transactionId={transactionId} onDeleted={editor.close} />
      )}
    </EditorScreen>
  );
}
