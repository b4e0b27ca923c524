import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Address books wrap a copied number in invisible direction marks. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/**
 * Returns the E.164 form of a number as people type it, or null when it is not valid.
 * `regionCode` resolves national numbers and the region's own international prefix.
 */
export function parsePhoneNumber(text: string, regionCode: string | null): string | null {
  const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  const typedNumber = text.replace(DIRECTION_MARKS, '').trim();
  for (const candidate of [typedNumber, typedNumber.replace(/^00/, '+')]) {
    const phoneNumber = parsePhoneNumberFromString(candidate, { defaultCountry });
    if (phoneNumber?.isValid()) return phoneNumber.number;
  }
  return null;
}

export function formatPhoneNumber(phoneE164: string): string {
  return parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164;
}
