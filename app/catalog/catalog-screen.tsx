import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceList } from '@/components/services/service-list';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';

export function CatalogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isArchived, setIsArchived] = useState(false);
  const actions = (
    <>
      <IconButton
        icon="archive-outline"
        variant={isArchived ? 'primary' : 'outlined'}
        accessibilityLabel={t(isArchived ? 'common.hideArchived' : 'common.showArchived')}
        onPress={() => setIsArchived(!isArchived)}
      />
      <IconButton
        icon="plus"
        variant="primary"
        accessibilityLabel={t('services.newTitle')}
        onPress={() => navigation.navigate('ServiceEditor')}
      />
    </>
  );
  return (
    <Screen
      kind="tab"
      title={t(isArchived ? 'common.archived' : 'common.tabs.Catalog')}
      actions={actions}
    >
      <ServiceList isArchived={isArchived} />
    </Screen>
  );
}
