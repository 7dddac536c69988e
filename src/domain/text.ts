import {deburr} from 'es-toolkit';

/** The words of a text, without case, accents or punctuation. */
export const plainWords = (text: string): string[] =>
  deburr(text)
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

const collator = new Intl.Collator('hu');

/** Hungarian alphabetical order: Ács, Antal, Cukor, Csaba. */
export const compareText = (a: string, b: string) => collator.compare(a, b);
