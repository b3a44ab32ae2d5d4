import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { CURRENCY_OPTIONS } from '@/components/ui/currency-options';
import { OptionSheet } from '@/components/ui/option-sheet';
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
  const [isChoosing, setIsChoosing] = useState(false);

  const saveBaseCurrency = (base_currency: string): Promise<boolean> =>
    runAction(() =>
      store.write((writer) => writer.updateRow(profiles, profile.id, { base_currency })),
    );

  return (
    <Section title={t('common.currency')}>
      <RowGroup>
        <SettingsRow
          icon="cash-multiple"
          title={t('finance.baseCurrency')}
          value={profile.base_currency}
          onPress={() => setIsChoosing(true)}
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
      {isChoosing && (
        <OptionSheet
          title={t('finance.baseCurrency')}
          options={CURRENCY_OPTIONS}
          value={profile.base_currency}
          onSelect={saveBaseCurrency}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}
