import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Change } from '@/lib/insights/figure-text';

const DIRECTION_ICONS = {
  up: 'trending-up',
  down: 'trending-down',
  unchanged: 'trending-neutral',
} as const;

interface ChangeLabelProps {
  change: Change;
  favorableDirection?: 'up' | 'down';
}

export function ChangeLabel({ change, favorableDirection = 'up' }: ChangeLabelProps): ReactElement {
  const trendColor = change.direction === favorableDirection ? 'success' : 'warning';
  const color = change.direction === 'unchanged' ? 'secondaryText' : trendColor;
  return (
    <Row gap="xs">
      <Icon name={DIRECTION_ICONS[change.direction]} size={16} color={color} />
      <Text variant="badge" color={color}>
        {change.text}
      </Text>
    </Row>
  );
}
