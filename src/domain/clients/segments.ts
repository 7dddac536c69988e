import type {Client} from '../model/client';
import {daysBetween, type LocalDate} from '../time';
import {usualGapDays} from './habit';

type Figures = Pick<Client, 'visitDates' | 'bookedDates' | 'noShows'>;

const NEW_FOR_DAYS = 30;
const VISITS_OF_A_REGULAR = 3;
const GRACE = {minDays: 7, shareOfGap: 0.25};

export const nextBookedDate = ({bookedDates}: Figures, today: LocalDate) =>
  bookedDates.find(date => date >= today);

export function isOverdue(client: Figures, today: LocalDate) {
  if (nextBookedDate(client, today)) return false;
  const gap = usualGapDays(client.visitDates, VISITS_OF_A_REGULAR);
  if (gap === null) return false;
  const patience = gap + Math.max(GRACE.minDays, gap * GRACE.shareOfGap);
  // A past booking that nobody closed was most likely a visit too.
  return [client.visitDates.at(-1), client.bookedDates.at(-1)].every(
    date => !date || daysBetween(date, today) > patience,
  );
}

/** Goes by her first visit, since a card's own age only dates an import. */
function isNew({visitDates, bookedDates}: Figures, today: LocalDate) {
  const first = visitDates[0] ?? bookedDates[0];
  return !!first && daysBetween(first, today) <= NEW_FOR_DAYS;
}

const SEGMENTS = {
  all: () => true,
  new: isNew,
  overdue: isOverdue,
  noShows: ({noShows}) => noShows > 0,
} satisfies Record<string, (client: Figures, today: LocalDate) => boolean>;

export type Segment = keyof typeof SEGMENTS;

export const SEGMENT_NAMES = Object.keys(SEGMENTS) as Segment[];

/** Judges each version of a card once, however often the list is drawn. */
export function segmenterOn(today: LocalDate) {
  const judged = new WeakMap<Figures, Segment[]>();
  return (client: Figures) => {
    const known = judged.get(client);
    if (known) return known;
    const names = SEGMENT_NAMES.filter(name => SEGMENTS[name](client, today));
    judged.set(client, names);
    return names;
  };
}
