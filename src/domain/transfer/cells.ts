import {compact} from 'es-toolkit';
import {findPhoneNumbersInText} from 'libphonenumber-js/max';
import {emailInput} from '../contacts';
import {toE164} from '../phones';
import {plainWords} from '../text';

// Phones wrap a copied number in direction marks, spreadsheets in ' or ="".
const WRAPPING = /\p{Cf}|['"=]|^tel:/giu;
const ONLY_A_NUMBER = /^[\d\s()+./\p{Pd}]{6,30}$/u;
const THOUSANDS = /^\d{1,3}([,.\s]\d{3})+$/;
const SCIENTIFIC = /^(\d)(?:[.,](\d+))?e\+?(\d{1,2})$/i;
/** The calling codes around Hungary, with which no number at home begins. */
const NEIGHBOURING = /^(4\d|38)\d{9,11}$/;

/** Undoes what a spreadsheet does to a phone that it takes for a quantity. */
function digitsOf(typed: string) {
  const [, first, rest = '', exponent] = SCIENTIFIC.exec(typed) ?? [];
  if (first && rest.length === Number(exponent)) return first + rest;
  const whole = typed.replace(/[.,]0{1,2}$/, '');
  return THOUSANDS.test(whole) ? whole.replace(/\D/g, '') : whole;
}

/** The number of a cell that holds one number and nothing else. */
export function onlyPhoneIn(cell: string): string | null {
  const typed = cell.replace(WRAPPING, '').replace(/\s+/g, ' ').trim();
  const asTyped = ONLY_A_NUMBER.test(typed) ? toE164(typed) : null;
  if (asTyped) return asTyped;
  const digits = digitsOf(typed);
  if (!/^\d{8,13}$/.test(digits)) return null;
  if (NEIGHBOURING.test(digits)) return toE164(`+${digits}`);
  return toE164(digits) ?? toE164(digits.replace(/^6/, '06'));
}

/** Every number in a cell that also holds words or further numbers. */
export const phonesIn = (cell: string) =>
  cell
    .split(/:::|[;,\n]|\s\/\s/, 10)
    .flatMap(
      part =>
        onlyPhoneIn(part) ??
        findPhoneNumbersInText(part.slice(0, 200), 'HU').map(
          ({number}): string => number.number,
        ),
    );

/** 3,63012E+10 */
export const isRounded = (cell: string) => SCIENTIFIC.test(cell);

export const emailsIn = (cell: string) =>
  compact(
    cell
      .split(/[\s;,:<>]+/, 20)
      .filter(word => word.includes('@'))
      .map(word => emailInput.safeParse(word).data),
  );

export const isContactCell = (cell: string) =>
  onlyPhoneIn(cell) !== null || emailInput.safeParse(cell).success;

export function yesOrNo(cell: string): boolean | undefined {
  const word = plainWords(cell).join(' ');
  if (/^(igen|igaz|i|yes|y|true|1|x|ker|keri|kerek|kerem)$/.test(word))
    return true;
  if (/^(nem( ker(i|ek|em)?)?|hamis|n|no|false|0)$/.test(word)) return false;
  return undefined;
}
