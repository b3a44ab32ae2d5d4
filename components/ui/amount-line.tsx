import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';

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
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${amount}`}
      gap="md"
      justify="space-between"
    >
      <Text variant={emphasis ? 'rowTitle' : 'body'} color={emphasis ? 'text' : 'secondaryText'}>
        {label}
      </Text>
      <Text variant={emphasis ?? 'body'} color={color} align="right" tabular>
        {amount}
      </Text>
    </Row>
  );
}
