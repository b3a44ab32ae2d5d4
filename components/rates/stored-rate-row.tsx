import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { useFormatter } from '@/hooks/use-formatter';
import type { RateLookup } from '@/lib/rates/rate-lookup';
import { formatRate } from '@/lib/rates/rate-text';
import type { PlainDate } from '@/lib/time/plain-date';

import { RateSheet } from './rate-sheet';

interface StoredRateRowProps {
  currency: string;
  date: PlainDate;
  findRate: RateLookup;
}

/** Shows the rate that applies on `date` and its own date, and lets the owner type another. */
export function StoredRateRow({ currency, date, findRate }: StoredRateRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, locale } = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const rate = findRate(currency, date);
  return (
    <>
      <SettingsRow
        title={t('rates.unit', { currency })}
        description={t(rate ? 'rates.asOf' : 'rates.missing', {
          date: formatDate(rate?.date ?? date),
        })}
        value={rate ? formatRate(rate.per_usd, locale) : t('rates.enter')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <RateSheet rate={{ currency, date }} onDismiss={() => setIsEditing(false)} />}
    </>
  );
}
