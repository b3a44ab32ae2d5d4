import { memoize, uniq } from 'es-toolkit';
import { getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js';

import { isSupportedRegion } from '@/lib/clients/phone';

function listRegionalForms(phone: string, region: string): string[] {
  const parsedPhone = parsePhoneNumberFromString(phone);
  if (!parsedPhone || !isSupportedRegion(region)) return [];
  // A foreign number's national form could be a stranger's number in `region`.
  return parsedPhone.countryCallingCode === getCountryCallingCode(region)
    ? [parsedPhone.nationalNumber, parsedPhone.formatNational()]
    : [parsedPhone.format('IDD', { fromCountry: region }) ?? phone];
}

/** Parsing dominates the cost of a snapshot, and few numbers change between two snapshots. */
const getKeyBuilder = memoize((region: string) =>
  memoize((phone: string) => {
    const forms = [phone, `00${phone}`, ...listRegionalForms(phone, region)];
    return uniq([phone, ...forms.map((form) => form.replace(/\D/g, ''))]);
  }),
);

/** Lists the forms in which a network in `region` can present `phone`, which is in E.164. */
export function listCallerKeys(phone: string, region: string): string[] {
  return getKeyBuilder(region)(phone);
}
