import type { ReactElement } from 'react';

import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { createStyles } from '@/hooks/use-theme';

interface ClientStatProps {
  label: string;
  value: string;
  /** Omits the divider at the left. */
  isFirst: boolean;
}

export function ClientStat({ label, value, isFirst }: ClientStatProps): ReactElement {
  const styles = useStyles();
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.stat, !isFirst && styles.divided]}
    >
      <Text variant="section" align="center" tabular>
        {value}
      </Text>
      <Text variant="caption" color="secondaryText" align="center">
        {label}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A long amount takes width from its neighbors before it wraps.
  stat: { flexGrow: 1, flexShrink: 1, minWidth: 64 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
