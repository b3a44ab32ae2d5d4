import { once, sortBy } from 'es-toolkit';

import { normalizeText } from '@/lib/text/normalize-text';

import REGIONS from './regions.json';

interface RegionalOption {
  value: string;
  label: string;
  description?: string;
}

function sortByLabel(options: RegionalOption[]): RegionalOption[] {
  return sortBy(options, [(option) => normalizeText(option.label)]);
}

/** Returns the city of an IANA name, such as "New York", or the offset of a zone that has none. */
export function getTimeZoneCity(timeZone: string): string {
  // These names follow POSIX, which inverts the sign: Etc/GMT-3 is three hours ahead of UTC.
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/.exec(timeZone) ?? [];
  if (hours) return `UTC${sign === '-' ? '+' : '−'}${hours}`;
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export const listRegionOptions = once(() =>
  sortByLabel(REGIONS.map(({ code, name }) => ({ value: code, label: name }))),
);

const listCanonicalTimeZoneOptions = once(() =>
  sortByLabel(
    REGIONS.flatMap(({ name, timeZones }) =>
      timeZones.map((value) => ({ value, label: getTimeZoneCity(value), description: name })),
    ),
  ),
);

/** Adds `currentTimeZone` when it is an alias, such as UTC or Asia/Calcutta. */
export function listTimeZoneOptions(currentTimeZone: string): RegionalOption[] {
  const options = listCanonicalTimeZoneOptions();
  if (options.some(({ value }) => value === currentTimeZone)) return options;
  return [{ value: currentTimeZone, label: getTimeZoneCity(currentTimeZone) }, ...options];
}
