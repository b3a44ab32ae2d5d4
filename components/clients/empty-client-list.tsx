import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SourceAccessBanner } from '@/components/contacts/source-access-banner';
import { Button, type ButtonProps } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { NoResults } from '@/components/ui/no-results';
import { ScreenContent } from '@/components/ui/screen';

interface EmptyClientListProps {
  query: string;
  isFiltered: boolean;
  onClear: () => void;
  onImport: () => void;
}

export function EmptyClientList({
  query,
  isFiltered,
  onClear,
  onImport,
}: EmptyClientListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addAction: ButtonProps = {
    label: t('clients.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('ClientEditor', { nameOrPhone: query }),
  };
  return (
    <ScreenContent>
      {query !== '' && <NoResults query={query} onClear={onClear} createAction={addAction} />}
      {query === '' && isFiltered && (
        <EmptyState
          icon="account-filter-outline"
          title={t('clients.list.emptyFilter')}
          action={{ variant: 'tonal', label: t('common.showAll'), onPress: onClear }}
        />
      )}
      {!isFiltered && <SourceAccessBanner source="phone" />}
      {!isFiltered && (
        <EmptyState
          icon="account-multiple-outline"
          title={t('clients.empty.title')}
          message={t('clients.empty.message')}
          action={addAction}
        >
          <Button compact variant="text" label={t('clients.empty.import')} onPress={onImport} />
        </EmptyState>
      )}
    </ScreenContent>
  );
}
