import { type ReactElement, useEffect, useState } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { useTransactionForm } from '@/hooks/finance/use-transaction-form';
import { useFormatter } from '@/hooks/use-formatter';
import { calculateRemainder, EMPTY_SPLIT, MAX_SPLIT_COUNT } from '@/lib/finance/transaction-form';
import { formatAmountInput } from '@/lib/money/amount-text';

import { describeRemainder } from './describe-remainder';
import { SplitLabelFields } from './split-label-fields';
import { SplitLine } from './split-line';

export function SplitsSection(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { locale } = formatter;
  const { control, values, changeValue } = useTransactionForm();
  const { trigger } = useFormContext();
  const { isSubmitted } = useFormState({ control });
  const { fields, append, remove } = useFieldArray({ control, name: 'splits' });
  // This line repeats the remainder, because the keyboard can cover the badge.
  const [focusedId, setFocusedId] = useState<string>();
  const remainderMinor = calculateRemainder(values, locale);

  // The sum's error sits on the last line, but an edit of any amount can resolve it.
  useEffect(() => {
    if (isSubmitted) void trigger('splits');
  }, [isSubmitted, remainderMinor, trigger]);

  function startSplitting(): void {
    changeValue('splits.0.amount', '');
    append(EMPTY_SPLIT, { focusName: 'splits.0.amount' });
  }

  function addLine(): void {
    const amount =
      remainderMinor > 0 ? formatAmountInput(remainderMinor, values.currency, locale) : '';
    append({ ...EMPTY_SPLIT, amount }, { focusName: `splits.${fields.length}.amount` });
  }

  if (fields.length === 1) {
    return (
      <Section title={t('finance.splits.singleTitle')}>
        <Card>
          <SplitLabelFields key={fields[0]?.id} index={0} showsSuggestions />
          <Button
            compact
            variant="text"
            icon="call-split"
            label={t('finance.splits.start')}
            onPress={startSplitting}
          />
        </Card>
      </Section>
    );
  }

  const remainder = describeRemainder(remainderMinor, values.currency, formatter);
  return (
    <Section title={t('finance.splits.title')}>
      {fields.map(({ id }, index) => (
        <SplitLine
          key={id}
          index={index}
          hint={id === focusedId ? remainder.label : undefined}
          onFocus={() => setFocusedId(id)}
          onRemove={() => remove(index)}
        />
      ))}
      <Row wrap gap="sm" justify="space-between">
        <Button
          compact
          variant="tonal"
          icon="plus"
          label={t('finance.splits.add')}
          disabled={fields.length >= MAX_SPLIT_COUNT}
          onPress={addLine}
        />
        <Badge {...remainder} />
      </Row>
    </Section>
  );
}
