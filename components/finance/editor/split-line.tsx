import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { FormAmountField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { useTransactionForm } from '@/hooks/finance/use-transaction-form';

import { SplitLabelFields } from './split-label-fields';

interface SplitLineProps {
  index: number;
  hint?: string;
  onFocus: () => void;
  onRemove: () => void;
}

export function SplitLine({ index, hint, onFocus, onRemove }: SplitLineProps): ReactElement {
  const { t } = useTranslation();
  const { control, values } = useTransactionForm();
  const number = index + 1;
  return (
    <Card role="group" aria-label={t('finance.splits.line', { number })}>
      <Row gap="sm" align="flex-start">
        <FormAmountField
          fill
          control={control}
          name={`splits.${index}.amount`}
          label={t('finance.splits.lineAmount', { number })}
          currency={values.currency}
          hint={hint}
          onFocus={onFocus}
        />
        <View style={styles.removeButton}>
          <IconButton
            variant="plain"
            icon="trash-can-outline"
            color="secondaryText"
            accessibilityLabel={t('finance.splits.remove', { number })}
            onPress={onRemove}
          />
        </View>
      </Row>
      <SplitLabelFields index={index} />
    </Card>
  );
}

const styles = StyleSheet.create({ removeButton: { marginTop: SPACING.xl } });
