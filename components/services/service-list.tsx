import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { useServices } from '@/hooks/services/use-services';
import { useFormatter } from '@/hooks/use-formatter';

export function ServiceList({ isArchived }: { isArchived: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatMoney } = useFormatter();

  const emptyState = isArchived ? (
    <EmptyState
      icon="archive-outline"
      title={t('services.emptyArchive.title')}
      message={t('services.emptyArchive.message')}
    />
  ) : (
    <EmptyState
      icon="tag-outline"
      title={t('services.empty.title')}
      message={t('services.empty.message')}
      action={{
        label: t('services.add'),
        icon: 'plus',
        onPress: () => navigation.navigate('ServiceEditor'),
      }}
    />
  );

  return (
    <QueryView query={useServices()}>
      {(allServices) => {
        const services = allServices.filter((service) => service.archived === isArchived);
        if (services.length === 0) return emptyState;
        return (
          <List
            data={services}
            keyExtractor={(service) => service.id}
            renderItem={({ item: service }) => (
              <ListRow
                title={service.name}
                subtitle={formatDuration(service.duration_min)}
                amount={formatMoney(service.price_minor, service.currency)}
                edgeColor={service.color}
                onPress={() => navigation.navigate('ServiceEditor', { serviceId: service.id })}
              />
            )}
          />
        );
      }}
    </QueryView>
  );
}
