import {partition} from 'es-toolkit';
import type {Client} from '../model/client';
import {nameKey} from '../names';
import {compareText, plainWords} from '../text';

type Entry = {
  client: Client;
  /** Each word of her names, after a space. */
  words: string;
  /** Her number as it is dialled from abroad and at home. */
  digits: string;
};

/** The cards in Hungarian order, each prepared for searching. */
export type Directory = {
  cards: ReadonlyMap<string, Client>;
  entries: readonly Entry[];
};

export const EMPTY_DIRECTORY: Directory = {cards: new Map(), entries: []};

const numbersAndWords = (text: string) =>
  partition(plainWords(text), word => /^\d+$/.test(word));

function entryOf(client: Client): Entry {
  const {fullName, shortName, phone} = client;
  const [numbers, words] = numbersAndWords(`${fullName} ${shortName ?? ''}`);
  const dialled = phone
    ? [phone.replace('+', '00'), phone.replace('+36', '06')]
    : [];
  return {
    client,
    words: ` ${words.join(' ')}`,
    digits: [...dialled, numbers.join('')].join(' '),
  };
}

const inOrder = ({client: a}: Entry, {client: b}: Entry) =>
  compareText(a.fullName, b.fullName) || (a.id < b.id ? -1 : 1);

function placeOf(entry: Entry, sorted: readonly Entry[]) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    const other = sorted[middle];
    if (other && inOrder(other, entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Prepares and compares only the cards that have changed since `before`. */
export function directoryOf(
  cards: Directory['cards'],
  before = EMPTY_DIRECTORY,
): Directory {
  if (cards === before.cards) return before;
  const kept = before.entries.filter(
    ({client}) => cards.get(client.id) === client,
  );
  const fresh = [...cards.values()]
    .filter(client => before.cards.get(client.id) !== client)
    .map(entryOf)
    .sort(inOrder);

  const places = fresh.map(entry => placeOf(entry, kept));
  const entries = fresh
    .flatMap((entry, index) => [
      ...kept.slice(places[index - 1], places[index]),
      entry,
    ])
    .concat(kept.slice(places.at(-1)));
  return {cards, entries};
}

/** Ignores accents, case, word order, and how a number is written. */
export function findClients({entries}: Directory, query: string): Client[] {
  const [numbers, words] = numbersAndWords(query);
  const digits = numbers.join('');
  const starts = words.map(word => ` ${word}`);
  return entries
    .filter(
      entry =>
        starts.every(start => entry.words.includes(start)) &&
        entry.digits.includes(digits),
    )
    .map(({client}) => client);
}

/** The cards that a new one would probably repeat: same name or same number. */
export function likelyDuplicates(
  directory: Directory,
  {fullName, phone}: {fullName: string; phone?: string | null},
): Client[] {
  const key = nameKey(fullName);
  const namesakes = findClients(directory, fullName).filter(
    client => key !== '' && nameKey(client.fullName) === key,
  );
  const sameNumber = phone
    ? findClients(directory, phone).filter(client => client.phone === phone)
    : [];
  return [...new Set([...namesakes, ...sameNumber])];
}

/** The cards last booked or edited, latest first, without sorting them all. */
export function recentClients({cards}: Directory, limit: number): Client[] {
  let recent: Client[] = [];
  for (const client of cards.values()) {
    if (client.updatedAt > (recent[limit - 1]?.updatedAt ?? 0)) {
      recent = [client, ...recent]
        .sort((a, b) => b.updatedAt - a.updatedAt)
        .slice(0, limit);
    }
  }
  return recent;
}
