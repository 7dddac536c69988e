import {compact, groupBy, isEqual, uniq, uniqBy} from 'es-toolkit';
import {newClient} from '../../../../src/domain/clients/cards';
import type {CardDetails} from '../../../../src/domain/clients/details';
import {strictestRules} from '../../../../src/domain/clients/sharedNumber';
import type {Client} from '../../../../src/domain/model/client';
import {isLive, revised} from '../../../../src/domain/model/record';
import {MAX_IN_VALUES} from '../../../../src/domain/queryLimits';
import {additionsTo, identityOf} from '../../../../src/domain/transfer/review';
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

/** Whether the card exists, by itself or in one that it was merged into. */
async function livesOn(
  transaction: SalonTransaction,
  id: string,
): Promise<boolean> {
  const stored = await transaction.read.stored(
    transaction.data.clients.doc(id),
  );
  if (isLive<Client>(stored)) return true;
  return stored?.mergedInto ? livesOn(transaction, stored.mergedInto) : false;
}

/**
 * The same guest always gets the same id, so an earlier import is found however
 * her card has been edited since. Null then; a deleted card's id is passed over.
 */
async function freeIdOf(transaction: SalonTransaction, card: CardDetails) {
  const {context, salonId, data, read} = transaction;
  for (let life = 0; ; life += 1) {
    const key = keyedDigest(context, 'import', salonId, identityOf(card), life);
    const id = key.slice(0, 32);
    if (!(await read.stored(data.clients.doc(id)))) return id;
    if (await livesOn(transaction, id)) return null;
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
    const [existing, ids] = await Promise.all([
      relatedCards(transaction, guests),
      Promise.all(guests.map(card => freeIdOf(transaction, card))),
    ]);

    const known = new Map(existing.map(card => [identityOf(card), card]));
    const added = guests.flatMap((card, index) => {
      const id = ids[index];
      return id && !known.has(identityOf(card))
        ? newClient({...card, id, salonId, staffIds}, now)
        : [];
    });
    const rows = new Map(guests.map(row => [known.get(identityOf(row)), row]));
    const completed = existing.map(card => {
      const row = rows.get(card);
      return {...card, ...(row && additionsTo(card, row)?.changes)};
    });
    const stored = new Map(existing.map(card => [card.id, card]));
    const clients = underSameRules([...added, ...completed]).flatMap(card => {
      const before = stored.get(card.id);
      if (!before) return card;
      return isEqual(before, card) ? [] : revised(card, {}, now);
    });
    for (const card of clients) tx.set(data.clients.doc(card.id), card);
    return {clients};
  });
