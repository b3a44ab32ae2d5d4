import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from './stack';
import { Text } from './text';

interface GroupLabelProps {
  title: string;
  /** Shown at the right, such as a total or a count. */
  detail?: string;
}

export function GroupLabel({ title, detail }: GroupLabelProps): ReactElement {
  return (
    <Row wrap justify="space-between" gap="xs">
      <Text role="heading" variant="groupLabel" color="secondaryText">
        {title}
      </Text>
      {detail ? (
        <Text variant="groupLabel" color="secondaryText" tabular>
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

export function Section({
  children,
  ...labelProps
}: GroupLabelProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <GroupLabel {...labelProps} />
      {children}
    </Column>
  );
}
