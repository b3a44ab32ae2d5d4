import { useWatch } from 'react-hook-form';

import { type EditorForm, useEditorForm } from '@/hooks/forms/use-editor-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { useWorkspace } from '@/hooks/use-workspace';
import { findBalance } from '@/lib/balances/balances';
import type { PaymentContext } from '@/lib/balances/payment-context';
import type { Payment } from '@/lib/balances/payments';
import { saveSettlement, type SettlementInput } from '@/lib/balances/save-settlement';
import {
  buildSettlementTerms,
  createSettlementSchema,
  DIRECTION_SIGNS,
  type SettlementFormValues,
} from '@/lib/balances/settlement-form';
import { type Transaction, transactions } from '@/lib/db/schema/finance';
import { formatAmountInput } from '@/lib/money/amount-text';

import { useBuildPaymentValues } from './use-build-payment-values';

export interface SettlementEditorOptions {
  clientId: string;
  transactionId?: string;
  context: PaymentContext;
  savedSettlement: Transaction | null;
}

interface SettlementEditor extends EditorForm<SettlementFormValues, SettlementInput> {
  /** The client's balance in the chosen currency, without this settlement. */
  priorBalanceMinor: number;
  /** The text of the amount that brings the balance to 0, if the chosen direction can. */
  suggestedAmount: string;
}

function toUnsignedPayment(settlement: Transaction): Payment {
  return {
    account_id: settlement.account_id,
    amount_minor: Math.abs(settlement.amount_minor),
    account_amount_minor: Math.abs(settlement.account_amount_minor),
    tip_minor: 0,
  };
}

export function useSettlementEditor(options: SettlementEditorOptions): SettlementEditor {
  const { clientId, transactionId, context, savedSettlement } = options;
  const { store } = useWorkspace();
  const { locale } = useFormatter();
  const { base_currency } = useProfile();
  const today = useToday();
  const buildPaymentValues = useBuildPaymentValues(context.accounts);
  const formatSuggestion = (amountMinor: number, currency: string): string =>
    amountMinor > 0 ? formatAmountInput(amountMinor, currency, locale) : '';

  function buildSavedValues(settlement: Transaction): SettlementFormValues {
    const { currency, date, note } = settlement;
    const direction = settlement.amount_minor < 0 ? 'refund' : 'payment';
    const terms = buildSettlementTerms(currency);
    const payment = buildPaymentValues(terms, toUnsignedPayment(settlement));
    return { direction, client_id: clientId, currency, date, note, payment };
  }

  function buildNewValues(): SettlementFormValues {
    const balances = context.balancesByClient[clientId] ?? [];
    const balance = balances.find(({ balance_minor }) => balance_minor > 0) ?? balances[0];
    const currency = balance?.currency ?? base_currency;
    const payment = {
      ...buildPaymentValues(buildSettlementTerms(currency)),
      amount: formatSuggestion(balance?.balance_minor ?? 0, currency),
      excess: 'credit' as const,
    };
    return { direction: 'payment', client_id: clientId, currency, date: today, note: '', payment };
  }

  const editor = useEditorForm({
    schema: (values: SettlementFormValues) => createSettlementSchema(values, locale),
    defaultValues: savedSettlement ? buildSavedValues(savedSettlement) : buildNewValues(),
    editedRow: { table: transactions, id: transactionId },
    onSave: (input) => store.write((writer) => saveSettlement(writer, input, transactionId)),
  });
  const { control } = editor.form;
  const [currency, direction] = useWatch({ control, name: ['currency', 'direction'] });
  const savedMinor = savedSettlement?.currency === currency ? savedSettlement.amount_minor : 0;
  const priorBalanceMinor = findBalance(context.balancesByClient, clientId, currency) + savedMinor;
  const clearingMinor = DIRECTION_SIGNS[direction] * priorBalanceMinor;
  return {
    ...editor,
    priorBalanceMinor,
    suggestedAmount: formatSuggestion(clearingMinor, currency),
  };
}
