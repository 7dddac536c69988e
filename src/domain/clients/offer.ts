import {compact} from 'es-toolkit';

import type {LocalDate, Minute} from '../time';

type FreeDay = {date: LocalDate; minutes: readonly Minute[]};

const DAYS_OFFERED = 3;
/** Morning, early afternoon and after work. */
const PARTS_OF_DAY: readonly Minute[] = [0, 13 * 60, 16 * 60];
/** Closer starts are no real choice, and a sooner one she could not reach. */
const MIN_APART = 60;

function spread(minutes: readonly Minute[], earliest: Minute) {
  const chosen: Minute[] = [];
  for (const part of PARTS_OF_DAY) {
    const from = Math.max(
      part,
      earliest,
      ...chosen.map(each => each + MIN_APART),
    );
    chosen.push(...minutes.filter(minute => minute >= from).slice(0, 1));
  }
  return chosen;
}

/** Few enough free times to read in a chat, spread over each day. */
export const timesToOffer = (
  days: readonly FreeDay[],
  now: {date: LocalDate; minute: Minute},
): FreeDay[] =>
  compact(
    days.map(({date, minutes}) => {
      const chosen = spread(
        minutes,
        date === now.date ? now.minute + MIN_APART : 0,
      );
      return chosen.length > 0 && {date, minutes: chosen};
    }),
  ).slice(0, DAYS_OFFERED);
