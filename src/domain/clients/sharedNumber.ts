import type {Client} from '../model/client';

/** What holds for a phone number, on however many cards it is. */
type NumberRules = Pick<Client, 'smsOptIn' | 'barredOnline'>;

export const strictestRules = (cards: readonly NumberRules[]): NumberRules => ({
  smsOptIn: cards.every(card => card.smsOptIn),
  barredOnline: cards.some(card => card.barredOnline),
});

export const haveSameRules = (a: NumberRules, b: NumberRules) =>
  a.smsOptIn === b.smsOptIn && a.barredOnline === b.barredOnline;

export const isLooser = (rules: NumberRules, than: NumberRules) =>
  !haveSameRules(rules, strictestRules([rules, than]));

/**
 * The number's rules once a card is saved. Only a switch turned on a card that
 * already had the number lifts a bar or an opt-out.
 */
export function rulesAfterSaving(
  before: Client | null,
  after: Client,
  othersOfNumber: readonly Client[],
): NumberRules {
  const strictest = strictestRules([after, ...othersOfNumber]);
  const settled = (rule: keyof NumberRules) =>
    before?.phone === after.phone && before[rule] !== after[rule]
      ? after[rule]
      : strictest[rule];
  return {smsOptIn: settled('smsOptIn'), barredOnline: settled('barredOnline')};
}
