import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useFormatter } from '@/hooks/use-formatter';
import type { Instant } from '@/lib/time/instant';
import { toWallClock } from '@/lib/time/zoned-time';

export function ExpiredPlanBanner({ endsAt }: { endsAt: Instant }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, timeZone } = useFormatter();
  const date = formatDate(toWallClock(endsAt, timeZone).date);
  return (
    <Banner
      icon="calendar-end"
      title={t('subscription.lapsed.expired.title', { date })}
      message={t('subscription.lapsed.expired.message')}
    />
  );
}
