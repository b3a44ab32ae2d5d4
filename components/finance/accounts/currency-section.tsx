import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { CURRENCY_OPTIONS } from '@/components/ui/currency-options';
import { OptionRow } from '@/components/ui/option-row';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/hooks/use-profile';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { profiles } from '@/lib/db/schema/profiles';

export function CurrencySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useWorkspace();
  const profile = useProfile();
  const runAction = useRunAction();

  const saveBaseCurrency = (base_currency: string): Promise<boolean> =>
    runAction(() =>
      store.write((writer) => writer.updateRow(profiles, profile.id, { base_currency })),
    );

  return (
    <Section title={t('common.currency')}>
      <RowGroup>
        <OptionRow
          icon="cash-multiple"
          title={t('finance.baseCurrency')}
          value={profile.base_currency}
          options={CURRENCY_OPTIONS}
          onChange={saveBaseCurrency}
        />
        <SettingsRow
          icon="swap-horizontal"
          title={t('rates.title')}
          onPress={() => navigation.navigate('ExchangeRates')}
        />
      </RowGroup>
      <Text variant="caption" color="secondaryText">
        {t('finance.baseCurrencyHint')}
      </Text>
    </Section>
  );
}
