import {union} from 'es-toolkit';
import {formatDuration} from '../../domain/format';
import {MINUTES_IN_DAY} from '../../domain/time';
import {i18n} from '../../i18n';

const hours = (...counts: number[]) => counts.map(count => count * 60);
const days = (...counts: number[]) =>
  counts.map(count => count * MINUTES_IN_DAY);

export const USUAL_REMINDERS = [...hours(1, 2, 3, 12), ...days(1, 2, 3, 7)];
export const USUAL_NOTICES = [
  ...hours(0, 0.5, 1, 2, 4, 12),
  ...days(1, 2, 7, 14),
];
export const USUAL_DEADLINES = [...hours(0, 2, 4, 12), ...days(1, 2, 3)];
export const USUAL_HORIZONS = [7, 14, 30, 60, 90, 180, 365];

export const formatDays = (count: number) =>
  i18n.t('settings:booking.days', {days: count});

/** One day stays "24 óra", as salons say it. */
export const formatLeadTime = (minutes: number) =>
  minutes > MINUTES_IN_DAY && minutes % MINUTES_IN_DAY === 0
    ? formatDays(minutes / MINUTES_IN_DAY)
    : formatDuration(minutes);

/** The usual choices, and those in force even if they are unusual. */
export const choicesOf = (
  usual: readonly number[],
  chosen: readonly number[],
) => union(usual, chosen).sort((a, b) => a - b);
