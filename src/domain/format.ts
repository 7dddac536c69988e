import 'dayjs/locale/hu';
import {upperFirst} from 'es-toolkit';
import {addDays, calendarDay, type LocalDate} from './time';

// In a file apart, so that the booking page can have them without dayjs.
export * from './formatFigures';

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

/** Reads 6000, 6.000, 6 000, 6000,- and 6000 Ft. Anything else is NaN. */
export function parseHuf(typed: string) {
  const amount =
    /^(\d+|\d{1,3}(?:[.\s]\d{3})+)(?:[,.]?-|,00)?\s*(?:ft\.?)?$/i.exec(
      typed.trim(),
    );
  return Number(amount?.[1]?.replace(/\D/g, ''));
}
