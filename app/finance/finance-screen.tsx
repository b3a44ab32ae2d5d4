import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';

export function FinanceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('common.tabs.Finance')}>
      {null}
    </Screen>
  );
}
