import type {CardDetails, CardField} from '../domain/clients/details';
import {formatDate, formatTime} from '../domain/format';
import {formatPhone} from '../domain/phones';
import {daysBetween, type LocalDate, type Minute} from '../domain/time';
import {i18n} from '../i18n';

const t = i18n.getFixedT(null, 'clients');

/** A card's field as people read it. Empty if it is. */
export function detailText(details: CardDetails, field: CardField) {
  const value = details[field];
  if (typeof value === 'boolean') return t(value ? 'yes' : 'no');
  return value && field === 'phone' ? formatPhone(value) : (value ?? '');
}

/** ma, tegnap, 5 napja, 6 hete, 4 hónapja, 2 éve */
export function timeSince(date: LocalDate, today: LocalDate) {
  const days = daysBetween(date, today);
  if (days < 0) return formatDate(date, 'short');
  if (days < 2) return t(days === 0 ? 'when.today' : 'when.yesterday');
  if (days < 14) return t('when.days', {n: days});
  if (days < 91) return t('when.weeks', {n: Math.round(days / 7)});
  if (days < 730) return t('when.months', {n: Math.round(days / 30.4)});
  return t('when.years', {n: Math.floor(days / 365)});
}

/** ma, holnap, or the date */
export function comingDay(
  date: LocalDate,
  today: LocalDate,
  style: 'short' | 'day',
) {
  const near = [t('when.today'), t('when.tomorrow')];
  return near[daysBetween(today, date)] ?? formatDate(date, style);
}

function anyOf(minutes: readonly Minute[]) {
  const times = minutes.map(formatTime);
  const [last, others] = [times.at(-1), times.slice(0, -1).join(', ')];
  return others ? t('offer.or', {others, last}) : last;
}

export const offerSentence = (
  days: readonly {date: LocalDate; minutes: readonly Minute[]}[],
  {today, isOwn}: {today: LocalDate; isOwn: boolean},
) =>
  t(isOwn ? 'offer.mine' : 'offer.ours', {
    times: days
      .map(({date, minutes}) =>
        [comingDay(date, today, 'day'), anyOf(minutes)].join(' '),
      )
      .join('; '),
  });
