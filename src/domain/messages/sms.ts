import {deburr} from 'es-toolkit';
import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {SegmentedMessage} from 'sms-segments-calculator';

const SHORT_VOWELS: Record<string, string> = {ő: 'ö', ű: 'ü', Ő: 'Ö', Ű: 'Ü'};

/** A letter of another script stays, whatever it costs; an ornament goes. */
const nearestCheap = (character: string) =>
  SHORT_VOWELS[character] ??
  deburr(character.normalize('NFKC')).replace(/[^\p{L}\p{N}]/gu, '');

/**
 * Keeps to the GSM alphabet, in which a segment holds 160 characters. A single
 * á or en dash would make that 70.
 */
export function foldForSms(text: string) {
  const plainSpaced = text.replace(/[^\S\n]/g, ' ');
  return new SegmentedMessage(plainSpaced, 'auto', true).encodedChars
    .map(({raw, isGSM7}) => (isGSM7 ? raw : nearestCheap(raw)))
    .join('')
    .replace(/ +(?=[ :)])/g, '')
    .trim();
}

/** What the gateway charges for. */
export const countSegments = (text: string) =>
  new SegmentedMessage(text).segmentsCount;

export const isInCountries = (e164: string, countries: readonly string[]) =>
  countries.includes(parsePhoneNumberFromString(e164)?.country ?? '');
