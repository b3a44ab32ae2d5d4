import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { EMPTY_LOG_FILTER, type MessageLogFilter } from '@/lib/reminders/message-log';

interface EmptyMessageLogProps {
  filter: MessageLogFilter;
  onClear: () => void;
}

export function EmptyMessageLog({ filter, onClear }: EmptyMessageLogProps): ReactElement {
  const { t } = useTranslation();
  if (isEqual(filter, EMPTY_LOG_FILTER)) {
    return (
      <EmptyState
        icon="message-text-outline"
        title={t('reminders.log.empty.title')}
        message={t('reminders.log.empty.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="filter-outline"
      title={t('reminders.log.noMatches')}
      action={{ variant: 'tonal', label: t('common.showAll'), onPress: onClear }}
    />
  );
}
