import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { SPACING } from '@/constants/theme';

import { Headline } from './headline';
import { Row } from './stack';
import { Text } from './text';

interface AmountLineProps {
  label: string;
  amount: string;
  color?: ColorName;
  /** The type style of a total's amount. */
  emphasis?: 'section' | 'amount';
}

export function AmountLine({ label, amount, color, emphasis }: AmountLineProps): ReactElement {
  return (
    <Row accessible role="group" aria-label={`${label}: ${amount}`} wrap style={styles.line}>
      <Text variant={emphasis ? 'rowTitle' : 'body'} color={emphasis ? 'text' : 'secondaryText'}>
        {label}
      </Text>
      {emphasis ? (
        <Headline maxVariant={emphasis} color={color} style={styles.amount}>
          {amount}
        </Headline>
      ) : (
        <Text color={color} tabular style={styles.amount}>
          {amount}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, columnGap: SPACING.md },
  amount: { marginLeft: 'auto' },
});
