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

/** Gives the write that saves a card, and puts all of its number under its rules. */
export async function prepareCard(
  {tx, data, read, now}: SalonTransaction,
  editor: Staff,
  {before, after}: {before: Client | null; after: Client},
) {
  const cardsOfNumber = after.phone
    ? await read.cardsOfNumber(after.phone)
    : [];
  const others = cardsOfNumber.filter(({id}) => id !== after.id);
  const rules = rulesAfterSaving(before, after, others);
  const differing = others.filter(card => !haveSameRules(card, rules));
  // Or anyone could lift a bar by making a card of her own with the number.
  if (
    differing.some(card => isLooser(rules, card) && !canSeeClient(editor, card))
  ) {
    refuse('number_shared');
  }

  function save(card: Client) {
    const saved = revised(card, rules, now);
    tx.set(data.clients.doc(card.id), saved);
    return saved;
  }
  return () => {
    differing.forEach(save);
    return save(after);
  };
}
