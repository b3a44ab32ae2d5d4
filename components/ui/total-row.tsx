import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountLine } from './amount-line';
import { Column, Row } from './stack';

interface TotalRowProps {
  amount: string;
  emphasis: 'section' | 'amount';
  /** A text button. */
  children: ReactNode;
}

/** A card's total, at the right of a button, or below it when both do not fit on one line. */
export function TotalRow({ amount, emphasis, children }: TotalRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="md">
      {children}
      <Column style={styles.total}>
        <AmountLine emphasis={emphasis} label={t('common.total')} amount={amount} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ total: { maxWidth: '100%', marginLeft: 'auto' } });
