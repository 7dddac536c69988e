import {type ClockTime, type Minute, toClockTime} from './daysAndMinutes';

const NO_BREAK_SPACE = '\u00a0';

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
