import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { ListSkeleton, Skeleton } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { SIZES } from '@/constants/theme';
import { useGutter } from '@/hooks/use-gutter';
import { CHART_HEIGHT } from '@/lib/charts/bar-layout';

/** The loading state of a chart card above a list. */
export function ChartSkeleton(): ReactElement {
  return (
    <Column gap="lg">
      <Card style={{ marginHorizontal: useGutter() }}>
        <Skeleton width="45%" height={SIZES.button} />
        <Skeleton width="100%" height={CHART_HEIGHT} />
      </Card>
      <ListSkeleton />
    </Column>
  );
}
