import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';

import type { PaymentForm } from '@/lib/balances/payment-form';

/** Keeps the field `name` equal to a non-null `suggestedText` until the owner types another text. */
export function useSuggestedAmount(
  name: 'payment.amount' | 'payment.account_amount',
  suggestedText: string | null,
): void {
  const { getValues, getFieldState, setValue } = useFormContext<PaymentForm>();
  const previousText = useRef(suggestedText);

  useEffect(() => {
    const text = getValues(name);
    if (suggestedText !== null && (text === '' || text === previousText.current)) {
      setValue(name, suggestedText, { shouldValidate: getFieldState(name).invalid });
    }
    previousText.current = suggestedText;
  }, [name, suggestedText, getValues, getFieldState, setValue]);
}
