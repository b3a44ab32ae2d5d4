import { z } from 'zod';

import type { Account } from '@/lib/db/schema/finance';
import { createAmountField, nameField } from '@/lib/forms/fields';
import { formatAmountInput } from '@/lib/money/amount-text';

import type { AccountInput } from './accounts';

export interface AccountFormValues {
  name: string;
  currency: string;
  opening_balance: string;
  /** Makes the opening balance negative, since the iOS decimal keypad has no minus key. */
  is_debt: boolean;
}

export function buildAccountFormValues(account: Account, locale: string): AccountFormValues {
  const { name, currency, opening_balance_minor } = account;
  return {
    name,
    currency,
    opening_balance: formatAmountInput(Math.abs(opening_balance_minor), currency, locale),
    is_debt: opening_balance_minor < 0,
  };
}

export function createAccountSchema(
  currency: string,
  locale: string,
): z.ZodType<AccountInput, AccountFormValues> {
  return z
    .object({
      name: nameField,
      currency: z.string(),
      opening_balance: z
        .string()
        .transform((text) => text.trim() || '0')
        .pipe(createAmountField(currency, locale, 'any')),
      is_debt: z.boolean(),
    })
    .transform(({ opening_balance, is_debt, ...values }) => ({
      ...values,
      opening_balance_minor: is_debt && opening_balance > 0 ? -opening_balance : opening_balance,
    }));
}
