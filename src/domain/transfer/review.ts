import {compact, groupBy, isEqual, omit} from 'es-toolkit';
import {type CardDetails, cardDetails, joinedText} from '../clients/details';
import {strictestRules} from '../clients/sharedNumber';
import {nameKey} from '../names';
import {withAdditions} from './additions';
import {type ImportRow, isUnreadable} from './rows';

/**
 * Equal for two cards of one person. A number alone is not enough, since a
 * family shares one; nor is a name, so without a number the rest has to agree.
 */
export function identityOf(card: CardDetails) {
  const {fullName, phone, email, notes, warning, preferences} = card;
  const rest = compact([notes, warning, preferences]).join('\n');
  return `${nameKey(fullName) || fullName}\n${phone ?? email ?? rest}`;
}

/** An `addition` is a known guest's row that says more than her card does. */
type Verdict = 'new' | 'addition' | 'known' | 'repeated' | 'unreadable';

export type ReviewedRow = Pick<ImportRow, 'line' | 'problem'> & {
  card: CardDetails;
  verdict: Verdict;
  /** A card has this name, and no two numbers show that it is someone else. */
  mayBeKnown: boolean;
};

/** One card with all that two rows say, or undefined if that is too much. */
function folded(first: CardDetails, second: CardDetails) {
  const email = first.email ?? second.email;
  const notes = compact([second.notes, second.email !== email && second.email]);
  return cardDetails.safeParse({
    ...first,
    ...strictestRules([first, second]),
    email,
    shortName: first.shortName ?? second.shortName,
    warning: joinedText('warning', first.warning, second.warning),
    preferences: joinedText(
      'preferences',
      first.preferences,
      second.preferences,
    ),
    notes: joinedText('notes', first.notes, notes.join('\n')),
  }).data;
}

const TOO_MUCH = {verdict: 'unreadable', problem: 'long_notes'} as const;

/** Gives each guest's first row what her later ones add. */
function foldRepeats(rows: ReviewedRow[]) {
  const fresh = rows.filter(({verdict}) => verdict === 'new');
  const guests = groupBy(fresh, ({card}) => identityOf(card));
  const changed = new Map<ReviewedRow, Partial<ReviewedRow>>();
  for (const [first, ...repeats] of Object.values(guests)) {
    if (!first) continue;
    for (const repeat of repeats) {
      const card = folded(changed.get(first)?.card ?? first.card, repeat.card);
      if (card) changed.set(first, {card}).set(repeat, {verdict: 'repeated'});
      else changed.set(repeat, TOO_MUCH);
    }
  }
  return rows.map(row => ({...row, ...changed.get(row)}));
}

/** What importing would do with each row, given the cards that exist. */
export function review(
  rows: readonly ImportRow[],
  existing: readonly CardDetails[],
): ReviewedRow[] {
  const namesOf = (cards: readonly CardDetails[]) =>
    new Set(cards.map(({fullName}) => nameKey(fullName)));
  const known = new Map(existing.map(card => [identityOf(card), card]));
  const names = namesOf(existing);
  const numberless = namesOf(existing.filter(({phone}) => !phone));

  function heldAgainstCards(row: ReviewedRow): ReviewedRow {
    const card = row.verdict === 'new' && known.get(identityOf(row.card));
    if (!card) return row;
    const both = withAdditions(card, row.card);
    if (!both) return {...row, ...TOO_MUCH};
    const verdict = isEqual(both, card) ? 'known' : 'addition';
    return {...row, verdict, mayBeKnown: false};
  }

  return foldRepeats(
    rows.map(row => {
      const card = {
        ...omit(row, ['line', 'problem']),
        phone: row.phone ?? null,
      };
      return {
        line: row.line,
        problem: row.problem,
        card,
        verdict: isUnreadable(row) ? 'unreadable' : 'new',
        mayBeKnown: (card.phone ? numberless : names).has(
          nameKey(card.fullName),
        ),
      };
    }),
  ).map(heldAgainstCards);
}

/** Whether she can tick it. */
export const isImportable = ({verdict}: ReviewedRow) =>
  verdict === 'new' || verdict === 'addition';

/** The lists of the preview. The doubtful rows are among the new ones too. */
export const listsOf = (rows: readonly ReviewedRow[]) => {
  const judged = (...verdicts: Verdict[]) =>
    rows.filter(({verdict}) => verdicts.includes(verdict));
  return {
    new: judged('new'),
    doubtful: judged('new').filter(row => row.problem ?? row.mayBeKnown),
    additions: judged('addition'),
    known: judged('known', 'repeated'),
    unreadable: judged('unreadable'),
  };
};

export type ReviewLists = ReturnType<typeof listsOf>;
