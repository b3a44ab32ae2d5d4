import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DueClientsRow, InsightsRow } from '@/components/insights/navigation-rows';
import { REPORT_ICONS } from '@/components/reports/report-names';
import { RowGroup } from '@/components/ui/card';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import type { PeriodChoice } from '@/lib/finance/period';

const SECTIONS = [
  { section: 'money', names: ['category', 'project', 'place'] },
  { section: 'goods', names: ['profit', 'productSales', 'turnover'] },
  { section: 'clients', names: ['settlements'] },
] as const;

type Props = StaticScreenProps<{ periodChoice: PeriodChoice }>;

export function ReportsScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('reports.title')}>
      <ScreenContent>
        <RowGroup>
          <InsightsRow showsDescription periodChoice={route.params.periodChoice} />
        </RowGroup>
        {SECTIONS.map(({ section, names }) => (
          <Section key={section} title={t(`reports.sections.${section}`)}>
            <RowGroup>
              {names.map((name) => (
                <SettingsRow
                  key={name}
                  icon={REPORT_ICONS[name]}
                  title={t(`reports.${name}.title`)}
                  description={t(`reports.${name}.description`)}
                  onPress={() => navigation.navigate('Report', { ...route.params, name })}
                />
              ))}
              {section === 'clients' && <DueClientsRow />}
            </RowGroup>
          </Section>
        ))}
      </ScreenContent>
    </Screen>
  );
}
