import { memoize } from 'es-toolkit';

/** For each zone that is newer than Android 7, an older name with the same current rules. */
const OLDER_EQUIVALENTS: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'Etc/GMT+3',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'Etc/GMT+3',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

function isKnownToDevice(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns the name to pass to `Intl`. The profile's zone may come from a newer device. */
export const toSupportedTimeZone = memoize((timeZone: string): string => {
  const olderName = OLDER_EQUIVALENTS[timeZone];
  return olderName && !isKnownToDevice(timeZone) ? olderName : timeZone;
});

export function isSupportedTimeZone(timeZone: string): boolean {
  return isKnownToDevice(toSupportedTimeZone(timeZone));
}
