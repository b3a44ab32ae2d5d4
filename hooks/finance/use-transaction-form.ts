import { type Control, useFormContext, type UseFormSetValue, useWatch } from 'react-hook-form';

import type { TransactionFormValues } from '@/lib/finance/transaction-form';

interface TransactionForm {
  control: Control<TransactionFormValues>;
  values: TransactionFormValues;
  /** Changes a value as the owner's edit. */
  changeValue: UseFormSetValue<TransactionFormValues>;
  /** Also drops a typed rate, which belongs to the previous currency. */
  changeCurrency: (currency: string) => void;
}

/** For the fields inside the transaction editor. */
export function useTransactionForm(): TransactionForm {
  const { control, setValue, clearErrors } = useFormContext<TransactionFormValues>();
  const values = useWatch({ control }) as TransactionFormValues;

  const changeValue: TransactionForm['changeValue'] = (name, value) => {
    setValue(name, value, { shouldDirty: true });
    clearErrors(name);
  };

  function changeCurrency(currency: string): void {
    if (currency === values.currency) return;
    changeValue('currency', currency);
    changeValue('usd_rate', '');
  }

  return { control, values, changeValue, changeCurrency };
}
