// The smaller builds accept a mobile number that is a digit short.
import {parsePhoneNumberFromString} from 'libphonenumber-js/max';

const HOME_COUNTRY = 'HU';

/** The number in E.164 form, or null when it is not a real one. */
export function toE164(typed: string): string | null {
  const number = parsePhoneNumberFromString(typed, HOME_COUNTRY);
  return number?.isValid() ? number.number : null;
}

/** Whether a text can reach it: no landline, and no premium-rate number. */
export const isMobile = (e164: string) =>
  parsePhoneNumberFromString(e164)?.getType()?.endsWith('MOBILE') ?? false;

/** +36 30 123 4567 */
export const formatPhone = (e164: string) =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
