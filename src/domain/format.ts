import 'dayjs/locale/hu';
import {upperFirst} from 'es-toolkit';
import {
  addDays,
  calendarDay,
  type ClockTime,
  type LocalDate,
  type Minute,
  toClockTime,
} from './time';

const NO_BREAK_SPACE = '\u00a0';
const A_SUNDAY = '2023-01-01';

const DATE_STYLES = {
  /** 2027. márc. 5., péntek */
  full: 'YYYY. MMM[.] D., dddd',
  /** 2027. márc. 5. */
  date: 'YYYY. MMM[.] D.',
  /** márc. 5., péntek */
  day: 'MMM[.] D., dddd',
  /** márc. 5. */
  short: 'MMM[.] D.',
  /** 2027. március */
  month: 'YYYY. MMMM',
  /** péntek */
  weekday: 'dddd',
  /** P */
  weekdayShort: 'dd',
};

export function formatDate(
  date: LocalDate,
  style: keyof typeof DATE_STYLES = 'full',
) {
  const text = calendarDay(date)
    .locale('hu')
    .format(DATE_STYLES[style])
    // The one month that dayjs does not shorten as the spelling rules do.
    .replace('feb.', 'febr.');
  return style === 'weekdayShort' ? upperFirst(text) : text;
}

export const formatWeekday = (
  weekday: number,
  style: 'weekday' | 'weekdayShort' = 'weekday',
) => formatDate(addDays(A_SUNDAY, weekday), style);

/** 9:05 */
export const formatTime = (time: ClockTime | Minute) =>
  (typeof time === 'number' ? toClockTime(time) : time).replace(/^0/, '');

/** 9:05–10:30 */
export const formatSpan = (span: Record<'from' | 'to', ClockTime | Minute>) =>
  `${formatTime(span.from)}–${formatTime(span.to)}`;

/** 2 óra 15 perc */
export function formatDuration(totalMinutes: number) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} perc`;
  return minutes === 0 ? `${hours} óra` : `${hours} óra ${minutes} perc`;
}

/** 6000, 14 000: Hungarian groups digits only from five of them up. */
export const formatNumber = (value: number) =>
  Math.abs(value) < 10_000
    ? String(value)
    : String(value).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);

export const formatHuf = (amount: number) =>
  `${formatNumber(amount)}${NO_BREAK_SPACE}Ft`;

/** Reads 6000, 6.000, 6 000, 6000,- and 6000 Ft. Anything else is NaN. */
export function parseHuf(typed: string) {
  const amount =
    /^(\d+|\d{1,3}(?:[.\s]\d{3})+)(?:[,.]?-|,00)?\s*(?:ft\.?)?$/i.exec(
      typed.trim(),
    );
  return Number(amount?.[1]?.replace(/\D/g, ''));
}
