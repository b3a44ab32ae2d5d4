import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';

import type { PaymentForm } from '@/lib/balances/payment-form';

/** Keeps the field `name` equal to `suggestedText` until the owner types something else. */
export function useSuggestedAmount(
  name: 'payment.amount' | 'payment.account_amount',
  suggestedText: string,
): void {
  const { getValues, getFieldState, setValue } = useFormContext<PaymentForm>();
  const previousText = useRef(suggestedText);

  useEffect(() => {
    const text = getValues(name);
    if (text === '' || text === previousText.current) {
      setValue(name, suggestedText, { shouldValidate: getFieldState(name).invalid });
    }
    previousText.current = suggestedText;
  }, [name, suggestedText, getValues, getFieldState, setValue]);
}
