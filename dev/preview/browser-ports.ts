import type { Network } from '@/lib/ports/background';
import type { DeviceLocale } from '@/lib/ports/device-locale';

export const browserNetwork: Network = {
  isOnWifi: () => window.fakePorts.network.isOnWifi(),
  subscribeToReconnect(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
};

export function getBrowserLocale(): DeviceLocale {
  const format = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
  const { timeZone, hour12 } = format.resolvedOptions();
  const region = new Intl.Locale(navigator.language).region ?? null;
  return {
    locale: navigator.language,
    region,
    currency: null,
    timeZone,
    uses24HourClock: !hour12,
    firstWeekday: region === 'US' ? 0 : 1,
  };
}
