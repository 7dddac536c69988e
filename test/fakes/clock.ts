import {toInstant} from '../../src/domain/salonClock';
import {toMinute} from '../../src/domain/time';

/** A Wednesday. Every test starts on it at 8:00, salon time. */
export const TODAY = '2027-03-03';

export const at = (date, time) => toInstant(date, toMinute(time));

/** Runs like a real clock, from wherever it is set. */
export function movableClock() {
  let offset = at(TODAY, '08:00') - Date.now();
  return {
    now: () => Date.now() + offset,
    set(date, time) {
      offset = at(date, time) - Date.now();
    },
    advance(ms) {
      offset += ms;
    },
  };
}
