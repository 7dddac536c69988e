import {capitalize, upperFirst} from 'es-toolkit';

import {plainWords} from './text';

const TITLE_OR_INITIAL = /^((dr|prof|ifj|id|özv)\.?|\S{1,3}\.)$/i;
const FAMILIAR = /^(néni|bácsi|mama|papa|nagyi|anyu|apu|anyukája|lánya|fia)$/i;
const FIRST_LETTER = /^(dzs|cs|dz|gy|ly|ny|sz|ty|zs|.)/iu;

const isMarriedForm = (word: string) =>
  /né$/i.test(word) && !/^rené$/i.test(word);

/** "Nagy Kata" is "Kata N.". It is a guess, which a card can correct. */
export function guessShortName(fullName: string): string {
  const words = fullName
    .split(/\s+/)
    .filter(word => /^\p{L}/u.test(word) && !TITLE_OR_INITIAL.test(word));
  // After "Tóthné" or "Tóth Pálné" a woman's own name starts afresh.
  const ownName = words.slice(words.findIndex(isMarriedForm) + 1);
  const givenName = ownName[1] ?? ownName[0];
  const initial = FIRST_LETTER.exec(words[0] ?? '')?.[0];
  const isFormal = words.length > 1 && !words.some(word => FAMILIAR.test(word));

  return isFormal && givenName && initial
    ? `${upperFirst(givenName)} ${capitalize(initial)}.`
    : fullName;
}

/** Equal for names that differ only in accents, case or word order. */
export const nameKey = (fullName: string) =>
  plainWords(fullName).sort().join(' ');

type Named = {id: string; shortName: string; phone: string | null};

/** One day's short names by id, with two phone digits where they clash. */
export function tellApart(people: readonly Named[]): Map<string, string> {
  return new Map(
    people.map(({id, shortName, phone}) => {
      const clashes = people.some(
        other => other.shortName === shortName && other.id !== id,
      );
      return [
        id,
        clashes && phone ? `${shortName} ${phone.slice(-2)}` : shortName,
      ];
    }),
  );
}
