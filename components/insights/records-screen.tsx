import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { formatPeriod, type Period } from '@/lib/finance/period';

interface RecordsScreenProps {
  title: string;
  definition: string;
  period?: Period;
  children: ReactNode;
}

/** The frame of a screen that lists the records behind a figure. */
export function RecordsScreen({
  title,
  definition,
  period,
  children,
}: RecordsScreenProps): ReactElement {
  const formatter = useFormatter();
  const subtitle = period && (
    <Text variant="caption" color="secondaryText">
      {formatPeriod(period, formatter)}
    </Text>
  );
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      toolbar={<Text color="secondaryText">{definition}</Text>}
    >
      {children}
    </Screen>
  );
}
