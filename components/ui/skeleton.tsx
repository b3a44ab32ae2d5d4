import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { RADIUS, SIZES } from '@/constants/theme';
import { useGutter } from '@/hooks/use-gutter';
import { useTheme } from '@/hooks/use-theme';

import { Card } from './card';
import { Column, Row } from './stack';

interface SkeletonProps {
  width: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width, height, radius = RADIUS.badge }: SkeletonProps): ReactElement {
  const backgroundColor = useTheme().colors.border;
  return (
    <View testID="skeleton" style={{ width, height, borderRadius: radius, backgroundColor }} />
  );
}

export function ListSkeleton(): ReactElement {
  const { t } = useTranslation();
  const paddingHorizontal = useGutter();
  return (
    <Column
      role="progressbar"
      aria-label={t('common.loading')}
      gap="sm"
      style={{ paddingHorizontal }}
    >
      {range(4).map((index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton
              width={SIZES.compactControl}
              height={SIZES.compactControl}
              radius={RADIUS.full}
            />
            <Column fill gap="sm">
              <Skeleton width="55%" height={12} />
              <Skeleton width="35%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
