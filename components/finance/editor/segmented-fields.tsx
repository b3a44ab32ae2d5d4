import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { useTransactionForm } from '@/hooks/finance/use-transaction-form';

const TYPES = ['expense', 'income', 'transfer'] as const;
const SCOPES = ['business', 'personal'] as const;

export function TypeControl(): ReactElement {
  const { t } = useTranslation();
  const { values, changeValue, changeCurrency } = useTransactionForm();

  function changeType(type: (typeof TYPES)[number]): void {
    if (type === values.type) return;
    changeValue('type', type);
    // A category belongs to one type.
    values.splits.forEach((_split, index) => changeValue(`splits.${index}.category_id`, null));
    if (type === 'transfer') changeCurrency(values.account_currency);
  }

  return (
    <SegmentedControl
      options={TYPES.map((value) => ({ value, label: t(`finance.types.${value}`) }))}
      value={values.type}
      onChange={changeType}
    />
  );
}

export function ScopeControl(): ReactElement {
  const { t } = useTranslation();
  const { values, changeValue } = useTransactionForm();
  return (
    <SegmentedControl
      options={SCOPES.map((value) => ({ value, label: t(`finance.scopes.${value}`) }))}
      value={values.scope}
      onChange={(scope) => changeValue('scope', scope)}
    />
  );
}
