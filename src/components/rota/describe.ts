import {compact} from 'es-toolkit';
import {formatDate, formatSpan} from '../../domain/format';
import type {Absence, AbsenceReason} from '../../domain/model/schedule';
import type {WorkingHours} from '../../domain/model/staff';
import type {ExceptionRun} from '../../domain/schedule/exceptionRuns';
import type {Weeks} from '../../domain/schedule/planning';
import {formatOpeningWeek} from '../../domain/setup/openingWeek';
import {
  calendarDay,
  type DateRange,
  type LocalDate,
  monthOf,
} from '../../domain/time';
import {i18n} from '../../i18n';

const t = i18n.getFixedT(null, 'rota');

const ABSENCE_LOOKS = {
  leave: {icon: 'beach', tone: 'info'},
  sick: {icon: 'thermometer', tone: 'warning'},
  blocked: {icon: 'clock-remove-outline', tone: 'violet'},
} as const;

/** Without a kind it says only that she is away. */
export const absenceLook = (kind: AbsenceReason['kind'] | undefined) =>
  kind
    ? {...ABSENCE_LOOKS[kind], title: t(`kinds.${kind}`)}
    : ({
        icon: 'account-off-outline',
        tone: 'neutral',
        title: t('away'),
      } as const);

/** márc. 1–7., with the year only if it is not this one. */
export function describeDates({from, to}: DateRange, today: LocalDate) {
  const isThisYear = from.startsWith(today.slice(0, 4));
  if (from === to) return formatDate(from, isThisYear ? 'day' : 'full');
  const first = formatDate(from, isThisYear ? 'short' : 'date');
  return monthOf(from) === monthOf(to)
    ? `${first.slice(0, -1)}–${calendarDay(to).date()}.`
    : `${first} – ${formatDate(to, 'short')}`;
}

export const describeAbsenceTimes = ({from, to}: Absence) =>
  from && to ? formatSpan({from, to}) : t('allDay');

export const describeOpening = ({
  from,
  to,
}: Pick<ExceptionRun, 'from' | 'to'>) =>
  from && to ? formatSpan({from, to}) : t('exceptions.closed');

export const describeRun = (run: ExceptionRun) =>
  compact([describeOpening(run), run.reason]).join(' · ');

export const describeBreaks = (
  breaks: readonly Parameters<typeof formatSpan>[0][],
) =>
  breaks.length > 0
    ? t('shift.breaks', {times: breaks.map(formatSpan).join(', ')})
    : undefined;

const describeWeek = (week: readonly WorkingHours[]) =>
  formatOpeningWeek(week.map(day => ({...day, isOpen: day.isWorking}))) ||
  t('hours.noDays');

export const describeWeeks = ({hours, weekB}: Weeks) =>
  weekB
    ? t('hours.twoWeeks', {
        a: describeWeek(hours),
        b: describeWeek(weekB.hours),
      })
    : describeWeek(hours);
