import {toClockTime, type ClockTime} from '../domain/time';

const TYPED_TIME = /^([01]?\d|2[0-3])(?:[:.,\s]?([0-5]\d))?$/;

/** Reads 9, 940, 0940, 9:40 and 9.40, since a number pad has no colon. */
export function parseTypedTime(typed: string): ClockTime | undefined {
  const [, hour, minute = 0] = TYPED_TIME.exec(typed.trim()) ?? [];
  return hour && toClockTime(Number(hour) * 60 + Number(minute));
}
