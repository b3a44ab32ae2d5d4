import { isEqual } from 'es-toolkit';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { useDependencies } from '@/hooks/use-dependencies';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { getTimeZoneCity } from '@/lib/profile/regions';
import { toWallClock } from '@/lib/time/zoned-time';

/** Shows while the device's clock reads a different time from the business's. */
export function TimeZoneNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { appLifecycle, getDeviceLocale } = useDependencies();
  const { timeZone, formatTime } = useFormatter();
  const now = useNow();
  const deviceTimeZone = useSyncExternalStore(
    appLifecycle.subscribeToForeground,
    () => getDeviceLocale().timeZone,
  );
  if (isEqual(toWallClock(now, timeZone), toWallClock(now, deviceTimeZone))) return null;

  const city = getTimeZoneCity(timeZone);
  return (
    <InlineNotice
      color="primary"
      icon="earth"
      title={t('calendar.otherTimeZone', { city, time: formatTime(now) })}
    />
  );
}
