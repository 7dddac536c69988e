import {deburr, memoize} from 'es-toolkit';
import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {SegmentedMessage} from 'sms-segments-calculator';

const SHORT_VOWELS: Record<string, string> = {ő: 'ö', ű: 'ü', Ő: 'Ö', Ű: 'Ü'};

/** A letter of another script stays, whatever it costs; an ornament goes. */
const plainLetters = (text: string) =>
  deburr(text.normalize('NFKC')).replace(/[^\p{L}\p{N}]/gu, '');

const foldCharacter = memoize((character: string) =>
  // The library's smart encoding makes dashes and quotation marks plain.
  new SegmentedMessage(
    SHORT_VOWELS[character] ?? character,
    'auto',
    true,
  ).encodedChars
    .map(({raw, isGSM7}) => (isGSM7 ? raw : plainLetters(raw)))
    .join(''),
);

/**
 * Keeps to the GSM alphabet, in which a segment holds 160 characters. A single
 * á or en dash would make that 70.
 */
export const foldForSms = (text: string) =>
  text
    .replace(/[^\S\n]/g, ' ')
    .replace(/./gu, character => foldCharacter(character))
    .replace(/ +(?=[ :)])/g, '')
    .trim();

/** What the gateway charges for. */
export const countSegments = (text: string) =>
  new SegmentedMessage(text).segmentsCount;

export const isInCountries = (e164: string, countries: readonly string[]) =>
  countries.includes(parsePhoneNumberFromString(e164)?.country ?? '');
