import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from './button';
import { EmptyState } from './empty-state';

interface NoResultsProps {
  query: string;
  onClear: () => void;
  createAction?: ButtonProps;
}

export function NoResults({ query, onClear, createAction }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="magnify" title={t('common.noResults', { query })} action={createAction}>
      <Button variant="text" compact label={t('common.showAll')} onPress={onClear} />
    </EmptyState>
  );
}
