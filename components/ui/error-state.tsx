import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/errors/describe-error';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('errors.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
