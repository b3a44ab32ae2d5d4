import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SIZES } from '@/constants/theme';
import { useGutter } from '@/hooks/use-gutter';

import { Card } from './card';
import { ListSkeleton, Skeleton } from './skeleton';
import { Column, Row } from './stack';

const AVATAR_SIZE = 56;
const FIELD_COUNT = 3;

/** The loading state of a header card above a list. */
export function DetailSkeleton(): ReactElement {
  return (
    <Column gap="sm">
      <Card style={{ marginHorizontal: useGutter() }}>
        <Row gap="md">
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADIUS.full} />
          <Column fill gap="sm">
            <Skeleton width="60%" height={20} />
            <Skeleton width="80%" height={10} />
          </Column>
        </Row>
        <Skeleton width="100%" height={SIZES.button} radius={RADIUS.control} />
      </Card>
      <ListSkeleton />
    </Column>
  );
}

/** The loading state of an editor. */
export function FormSkeleton(): ReactElement {
  const { t } = useTranslation();
  const marginHorizontal = useGutter();
  return (
    <Card role="progressbar" aria-label={t('common.loading')} gap="lg" style={{ marginHorizontal }}>
      {range(FIELD_COUNT).map((index) => (
        <Column key={index} gap="sm">
          <Skeleton width="25%" height={10} />
          <Skeleton width="100%" height={SIZES.touchTarget} radius={RADIUS.control} />
        </Column>
      ))}
    </Card>
  );
}
