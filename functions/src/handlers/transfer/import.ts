import {compact, groupBy, uniq, uniqBy} from 'es-toolkit';
import {newClient} from '../../../../src/domain/clients/cards';
import type {CardDetails} from '../../../../src/domain/clients/details';
import {
  haveSameRules,
  strictestRules,
} from '../../../../src/domain/clients/sharedNumber';
import type {Client} from '../../../../src/domain/model/client';
import {isLive, revised} from '../../../../src/domain/model/record';
import {MAX_IN_VALUES} from '../../../../src/domain/queryLimits';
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

/** The cards to write, with each number's bar or opt-out on all of its cards. */
function underSameRules(added: Client[], existing: Client[], now: number) {
  const numberOf = ({phone, id}: Client) => phone ?? id;
  const families = groupBy([...added, ...existing], numberOf);
  const rulesOf = (card: Client) =>
    strictestRules(families[numberOf(card)] ?? [card]);
  return [
    ...added.map(card => ({...card, ...rulesOf(card)})),
    ...existing
      .filter(card => !haveSameRules(card, rulesOf(card)))
      .map(card => revised(card, rulesOf(card), now)),
  ];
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

    const known = new Set(existing.map(identityOf));
    const added = guests.flatMap((card, index) => {
      const id = ids[index];
      return id && !known.has(identityOf(card))
        ? newClient({...card, id, salonId, staffIds}, now)
        : [];
    });
    const clients = underSameRules(added, existing, now);
    for (const card of clients) tx.set(data.clients.doc(card.id), card);
    return {clients};
  });
