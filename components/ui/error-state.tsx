import { useQueryClient } from '@tanstack/react-query';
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
  const queryClient = useQueryClient();

  function retryQueries(): void {
    onRetry();
    // One cause fails all of a screen's queries, including those of its header and badges.
    void queryClient.refetchQueries({ predicate: ({ state }) => state.status === 'error' });
  }

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('errors.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: retryQueries }}
    />
  );
}
