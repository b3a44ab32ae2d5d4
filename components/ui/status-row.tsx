import type { ReactElement, ReactNode } from 'react';

import { type ColorName, SPACING } from '@/constants/theme';

import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Row } from './stack';
import { Text } from './text';
import { WrappingRow } from './wrapping-row';

interface StatusRowProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  description: string;
  /** A badge or a button at the right. */
  children?: ReactNode;
}

/** A row of a RowGroup whose description wraps in full. */
export function StatusRow({
  icon,
  color,
  title,
  description,
  children,
}: StatusRowProps): ReactElement {
  return (
    <Row gap="md" style={{ paddingVertical: SPACING.md }}>
      <IconTile icon={icon} color={color} />
      <WrappingRow trailing={children}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {description}
        </Text>
      </WrappingRow>
    </Row>
  );
}
