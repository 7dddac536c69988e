import {compact, groupBy, isEqual, uniq, uniqBy} from 'es-toolkit';
import {newClient} from '../../../../src/domain/clients/cards';
import type {CardDetails} from '../../../../src/domain/clients/details';
import {strictestRules} from '../../../../src/domain/clients/sharedNumber';
import type {Client} from '../../../../src/domain/model/client';
import {isLive, revised} from '../../../../src/domain/model/record';
import {MAX_IN_VALUES} from '../../../../src/domain/queryLimits';
import {withAdditions} from '../../../../src/domain/transfer/additions';
import {identityOf} from '../../../../src/domain/transfer/review';
import {type SalonTransaction, transact} from '../../data/salonScope';
import {keyedDigest} from '../../digest';
import type {Handler} from '../../gate/calls';

const MAX_CARDS_IN_RANGE = 1000;

const inDatabaseOrder = (a: string, b: string) =>
  Buffer.from(a).compare(Buffer.from(b));

/** The app sends its chunks in order, so one short range usually covers one. */
async function cardsWith(
  {data, read}: SalonTransaction,
  field: 'phone' | 'fullName',
  wanted: string[],
) {
  const values = uniq(wanted).sort(inDatabaseOrder);
  if (values.length > MAX_IN_VALUES) {
    const between = await read.list(
      data.clients
        .where(field, '>=', values[0])
        .where(field, '<=', values.at(-1))
        .limit(MAX_CARDS_IN_RANGE),
    );
    if (between.length < MAX_CARDS_IN_RANGE) {
      return between.filter(card => values.includes(card[field] ?? ''));
    }
  }
  return read.listAmong(data.clients, field, values);
}

/** The cards with these numbers, and for those without one, with these names. */
async function relatedCards(
  transaction: SalonTransaction,
  cards: CardDetails[],
) {
  const names = cards.filter(card => !card.phone).map(card => card.fullName);
  const found = await Promise.all([
    cardsWith(transaction, 'phone', compact(cards.map(({phone}) => phone))),
    cardsWith(transaction, 'fullName', names),
  ]);
  return uniqBy(found.flat(), ({id}) => id);
}

/** The card itself, or the one that it was merged into. */
async function survivorOf(
  transaction: SalonTransaction,
  id: string,
): Promise<Client | undefined> {
  const stored = await transaction.read.stored(
    transaction.data.clients.doc(id),
  );
  if (isLive<Client>(stored)) return stored;
  return stored?.mergedInto
    ? survivorOf(transaction, stored.mergedInto)
    : undefined;
}

/**
 * The same guest always gets the same id, so an earlier import's card is found
 * however it has been edited since. A deleted card's id is passed over.
 */
async function placeOf(transaction: SalonTransaction, row: CardDetails) {
  const {context, salonId, data, read} = transaction;
  for (let life = 0; ; life += 1) {
    const key = keyedDigest(context, 'import', salonId, identityOf(row), life);
    const id = key.slice(0, 32);
    const earlier = await survivorOf(transaction, id);
    if (earlier || !(await read.stored(data.clients.doc(id))))
      return {row, id, earlier};
  }
}

/** With each number's bar or opt-out on all of its cards. */
function underSameRules(cards: Client[]) {
  const numberOf = ({phone, id}: Client) => phone ?? id;
  return Object.values(groupBy(cards, numberOf)).flatMap(family =>
    family.map(card => ({...card, ...strictestRules(family)})),
  );
}

export const importClients: Handler<'client.import'> = ({cards}, call) =>
  transact(call, async transaction => {
    const {tx, salonId, data, now} = transaction;
    const staffIds = [call.member.id];
    const guests = uniqBy(cards, identityOf);
    const [related, places] = await Promise.all([
      relatedCards(transaction, guests),
      Promise.all(guests.map(row => placeOf(transaction, row))),
    ]);
    const known = new Map(related.map(card => [identityOf(card), card]));
    const existing = [
      ...related,
      ...compact(places.map(({earlier}) => earlier)),
    ];
    const stored = new Map(existing.map(card => [card.id, card]));

    const drafts = new Map(stored);
    for (const {row, id, earlier} of places) {
      const hers = drafts.get(
        (known.get(identityOf(row)) ?? earlier)?.id ?? id,
      );
      const card = hers
        ? (withAdditions(hers, row) ?? hers)
        : newClient({...row, id, salonId, staffIds}, now);
      drafts.set(card.id, card);
    }
    const clients = underSameRules([...drafts.values()]).flatMap(card => {
      const before = stored.get(card.id);
      if (!before) return card;
      return isEqual(before, card) ? [] : revised(card, {}, now);
    });
    for (const card of clients) tx.set(data.clients.doc(card.id), card);
    return {clients};
  });
