import {memoize} from 'es-toolkit';
import type {LocalDate} from '../../src/domain/daysAndMinutes';

const DAY = {month: 'short', day: 'numeric', weekday: 'long'} as const;

const STYLES = {
  /** 2027. márc. 5., péntek */
  full: {year: 'numeric', ...DAY},
  /** márc. 5., péntek */
  day: DAY,
  /** márc. */
  month: {month: 'short'},
  /** P */
  weekdayShort: {weekday: 'short'},
} as const;

type Style = keyof typeof STYLES;

const formatter = memoize(
  (style: Style) =>
    new Intl.DateTimeFormat('hu', {...STYLES[style], timeZone: 'UTC'}),
);

/** By the browser's own Hungarian: dayjs would be a sixth of the page. */
export const dateText = (date: LocalDate, style: Style = 'full') =>
  formatter(style).format(new Date(date));

/** What a leaf of a tear-off calendar shows. */
export const leafOf = (date: LocalDate) => ({
  month: dateText(date, 'month'),
  day: Number(date.slice(-2)),
});
