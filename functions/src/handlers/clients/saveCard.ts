import {
  haveSameRules,
  isLooser,
  rulesAfterSaving,
} from '../../../../src/domain/clients/sharedNumber';
import type {Client} from '../../../../src/domain/model/client';
import {revised} from '../../../../src/domain/model/record';
import type {Staff} from '../../../../src/domain/model/staff';
import {canSeeClient} from '../../../../src/domain/permissions';
import {refuse} from '../../../../src/domain/refusal';
import type {SalonTransaction} from '../../data/salonScope';

/** Saves a card, and keeps all the cards of its number under the same rules. */
export async function saveCard(
  {tx, data, read, now}: SalonTransaction,
  editor: Staff,
  {before, after}: {before: Client | null; after: Client},
) {
  const cardsOfNumber = after.phone
    ? await read.cardsOfNumber(after.phone)
    : [];
  const others = cardsOfNumber.filter(({id}) => id !== after.id);
  const rules = rulesAfterSaving(before, after, others);

  for (const other of others.filter(card => !haveSameRules(card, rules))) {
    // Or anyone could lift a bar by making a card of her own with the number.
    if (isLooser(rules, other) && !canSeeClient(editor, other)) {
      refuse('number_shared');
    }
    tx.set(data.clients.doc(other.id), revised(other, rules, now));
  }
  const client = revised(after, rules, now);
  tx.set(data.clients.doc(client.id), client);
  return client;
}
