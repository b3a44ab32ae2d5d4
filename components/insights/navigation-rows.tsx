import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import type { PeriodChoice } from '@/lib/finance/period';

interface InsightsRowProps {
  periodChoice?: PeriodChoice;
  showsDescription?: boolean;
}

export function InsightsRow({
  periodChoice = 'thisMonth',
  showsDescription,
}: InsightsRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="chart-line"
      title={t('insights.title')}
      description={showsDescription ? t('insights.description') : undefined}
      onPress={() => navigation.navigate('Insights', { periodChoice })}
    />
  );
}

export function DueClientsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="account-clock-outline"
      title={t('insights.due.title')}
      description={t('insights.due.description')}
      onPress={() => navigation.navigate('DueClients')}
    />
  );
}
