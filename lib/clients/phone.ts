import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

export const isSupportedRegion = isSupportedCountry;

/** Returns `text` in E.164, reading a national number as one of `region`; null when impossible. */
export function parsePhone(text: string, region: string): string | null {
  const phone = parsePhoneNumberFromString(text, isSupportedRegion(region) ? region : undefined);
  return phone?.isPossible() ? phone.number : null;
}

/** Uses the national format for numbers of `region`, and the international format otherwise. */
export function formatPhone(phone: string, region: string): string {
  const parsedPhone = parsePhoneNumberFromString(phone);
  if (!parsedPhone) return phone;
  return parsedPhone.country === region
    ? parsedPhone.formatNational()
    : parsedPhone.formatInternational();
}
