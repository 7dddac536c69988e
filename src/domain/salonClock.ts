import {
  dateOfDayNumber,
  DAY_MS,
  dayNumber,
  type LocalDate,
  type Minute,
  MINUTE_MS,
  MINUTES_IN_DAY,
} from './time';

export const SALON_TIME_ZONE = 'Europe/Budapest';

/** Milliseconds since the epoch. */
export type Instant = number;
export type LocalTime = {date: LocalDate; minute: Minute};

// dayjs's time zone plugin is a hundred times slower, and wrong on Hermes.
const salonHour = new Intl.DateTimeFormat('en-GB', {
  timeZone: SALON_TIME_ZONE,
  hour: '2-digit',
  hour12: false,
});

function offsetMs(instant: Instant) {
  const moment = new Date(instant);
  const hours = parseInt(salonHour.format(moment), 10) - moment.getUTCHours();
  return ((hours + 24) % 24) * 60 * MINUTE_MS;
}

export function toLocal(instant: Instant): LocalTime {
  const minutes = Math.floor((instant + offsetMs(instant)) / MINUTE_MS);
  return {
    date: dateOfDayNumber(Math.floor(minutes / MINUTES_IN_DAY)),
    minute: minutes % MINUTES_IN_DAY,
  };
}

/**
 * Of the hour that autumn repeats this gives the second, and a time in the
 * hour that spring skips lands an hour later.
 */
export function toInstant(date: LocalDate, minute: Minute): Instant {
  const wallClock = dayNumber(date) * DAY_MS + minute * MINUTE_MS;
  return wallClock - offsetMs(wallClock - offsetMs(wallClock));
}

/** False only in the hour that the clocks skip in spring. */
export const existsOnClock = (date: LocalDate, minute: Minute) =>
  toLocal(toInstant(date, minute)).minute === minute;
