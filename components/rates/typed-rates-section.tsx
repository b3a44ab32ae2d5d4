import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SettingsRow } from '@/components/ui/settings-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { type TypedRate, typedRates } from '@/lib/db/schema/rates';
import { formatRate } from '@/lib/rates/rate-text';
import { listTypedRates } from '@/lib/rates/typed-rates';

import { RateSheet } from './rate-sheet';

export function TypedRatesSection(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, locale } = useFormatter();
  const [editedRate, setEditedRate] = useState<TypedRate | null>(null);
  const { data: rates = [] } = useLocalQuery({
    key: ['rates', 'typed'],
    tables: [typedRates],
    read: listTypedRates,
  });
  return (
    <>
      {rates.length > 0 && (
        <Section title={t('rates.typed.title')}>
          <RowGroup>
            {rates.map((rate) => (
              <SettingsRow
                key={rate.id}
                title={t('rates.typed.row', {
                  rate: formatRate(rate.usd_rate, locale),
                  currency: rate.currency,
                })}
                description={t('rates.typed.from', { date: formatDate(rate.date) })}
                onPress={() => setEditedRate(rate)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {editedRate && <RateSheet rate={editedRate} onDismiss={() => setEditedRate(null)} />}
    </>
  );
}
