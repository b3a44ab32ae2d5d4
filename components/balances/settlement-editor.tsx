import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteTransactionButton } from '@/components/finance/editor/delete-transaction-button';
import { TransactionLabels } from '@/components/finance/transaction-labels';
import { InlineNotice } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { EditorScreen } from '@/components/ui/editor-screen';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Row } from '@/components/ui/stack';
import { FormTextField } from '@/components/ui/text-field';
import {
  type SettlementEditorOptions,
  useSettlementEditor,
} from '@/hooks/balances/use-settlement-editor';
import { useSuggestedAmount } from '@/hooks/balances/use-suggested-amount';
import { useFormatter } from '@/hooks/use-formatter';
import { DIRECTION_SIGNS, type SettlementFormValues } from '@/lib/balances/settlement-form';
import { parseAmount } from '@/lib/money/amount-text';

import { AmountAndAccountFields } from './amount-and-account-fields';
import { BalanceAmount } from './balance-amount';
import { BalanceOutcome } from './balance-outcome';
import { DateAndCurrencyFields } from './date-and-currency-fields';

const DIRECTIONS = ['payment', 'refund'] as const;

interface SettlementFieldsProps {
  priorBalanceMinor: number;
  suggestedAmount: string;
}

function SettlementFields(props: SettlementFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { control, setValue } = useFormContext<SettlementFormValues>();
  const [direction, clientId, currency, date, amount] = useWatch({
    control,
    name: ['direction', 'client_id', 'currency', 'date', 'payment.amount'],
  });
  const paidMinor = parseAmount(amount, currency, locale).amountMinor;
  const balanceMinor = props.priorBalanceMinor - DIRECTION_SIGNS[direction] * (paidMinor ?? 0);
  useSuggestedAmount('payment.amount', props.suggestedAmount);
  return (
    <Card>
      <SegmentedControl
        options={DIRECTIONS.map((value) => ({ value, label: t(`balances.entryKinds.${value}`) }))}
        value={direction}
        onChange={(value) => setValue('direction', value, { shouldDirty: true })}
      />
      <AmountAndAccountFields paidMinor={paidMinor} currency={currency} date={date} />
      <BalanceOutcome clientId={clientId} balanceMinor={balanceMinor} currency={currency} />
      {direction === 'refund' && balanceMinor > 0 && (
        <InlineNotice
          title={t('balances.settle.refundDebt.title')}
          message={t('balances.settle.refundDebt.message')}
        />
      )}
    </Card>
  );
}

export function SettlementEditor({
  title,
  ...options
}: SettlementEditorOptions & { title: string }): ReactElement {
  const { t } = useTranslation();
  const { priorBalanceMinor, suggestedAmount, ...editor } = useSettlementEditor(options);
  const { control } = editor.form;
  const currency = useWatch({ control, name: 'currency' });
  return (
    <EditorScreen title={title} editor={editor}>
      {!options.savedSettlement && (
        <Card>
          <BalanceAmount balanceMinor={priorBalanceMinor} currency={currency} />
        </Card>
      )}
      <SettlementFields priorBalanceMinor={priorBalanceMinor} suggestedAmount={suggestedAmount} />
      <Section title={t('common.details')}>
        <Card>
          <DateAndCurrencyFields currencyLabel={t('balances.settle.currency')} />
          <FormTextField control={control} name="note" label={t('common.note')} />
          {options.savedSettlement && (
            <Row>
              <TransactionLabels transaction={options.savedSettlement} />
            </Row>
          )}
        </Card>
      </Section>
      {options.savedSettlement && (
        <DeleteTransactionButton
          transactionId={options.savedSettlement.id}
          onDeleted={editor.close}
        />
      )}
    </EditorScreen>
  );
}
