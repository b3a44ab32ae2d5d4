import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { Formatter } from '@/lib/format/formatter';
import { createAmountField, noteField } from '@/lib/forms/fields';
import { t } from '@/lib/i18n';
import { createRateField } from '@/lib/rates/rate-text';

import { dateField } from './date-field';
import type { TransactionInput } from './save-transaction';
import { getSecondCurrency, type TransactionFormValues } from './transaction-form';

/** For a field that the editor hides, whose text is kept but neither validated nor saved. */
const hiddenField = z.string().transform(() => null);
const nodeIdField = z.string().nullable();
const accountField = z.string().min(1, t('finance.errors.accountRequired'));

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- inferred as ParsedFields
function createFieldsSchema(values: TransactionFormValues, locale: string) {
  const isTransfer = values.type === 'transfer';
  const secondCurrency = getSecondCurrency(values);
  const amountField = createAmountField(values.currency, locale, 'positive');
  return z.object({
    type: z.enum(['expense', 'income', 'transfer']),
    amount: amountField,
    currency: z.string(),
    usd_rate: !isTransfer && values.usd_rate.trim() ? createRateField(locale) : hiddenField,
    account_id: accountField,
    account_currency: z.string(),
    to_account_id: isTransfer
      ? accountField.refine((id) => id !== values.account_id, t('finance.errors.sameAccount'))
      : hiddenField,
    to_account_currency: z.string(),
    second_amount: secondCurrency
      ? createAmountField(secondCurrency, locale, 'positive')
      : hiddenField,
    date: dateField,
    scope: z.enum(['business', 'personal']),
    splits: z.array(
      z.object({
        category_id: nodeIdField,
        project_id: nodeIdField,
        place_id: nodeIdField,
        amount: !isTransfer && values.splits.length > 1 ? amountField : hiddenField,
      }),
    ),
    note: noteField,
  });
}

type ParsedFields = z.output<ReturnType<typeof createFieldsSchema>>;

function toTransactionInput(fields: ParsedFields): TransactionInput {
  const { type, amount, currency, usd_rate, account_id, to_account_id, date, scope, note } = fields;
  const secondAmountMinor = fields.second_amount ?? amount;
  const splits = fields.splits.map(({ amount: splitAmount, ...labels }) => ({
    ...labels,
    amount_minor: splitAmount ?? amount,
  }));
  return {
    type,
    amount_minor: amount,
    currency,
    usd_rate,
    account_id,
    to_account_id,
    date,
    scope,
    note,
    ...(type === 'transfer'
      ? { account_amount_minor: amount, to_amount_minor: secondAmountMinor, splits: [] }
      : { account_amount_minor: secondAmountMinor, to_amount_minor: null, splits }),
  };
}

export function createTransactionSchema(
  values: TransactionFormValues,
  { locale, formatMoney }: Formatter,
): z.ZodType<TransactionInput, TransactionFormValues> {
  return createFieldsSchema(values, locale).transform((fields, context) => {
    const input = toTransactionInput(fields);
    const splitSumMinor = sumBy(input.splits, (split) => split.amount_minor);
    if (input.type === 'transfer' || splitSumMinor === input.amount_minor) return input;
    context.addIssue({
      code: 'custom',
      path: ['splits', input.splits.length - 1, 'amount'],
      message: t('finance.errors.splitSum', {
        actual: formatMoney(splitSumMinor, input.currency),
        expected: formatMoney(input.amount_minor, input.currency),
      }),
    });
    return z.NEVER;
  });
}
