import {omit} from 'es-toolkit';
import type {Absence, AbsenceReason} from '../model/schedule';
import {
  type ClockTime,
  type LocalDate,
  MINUTES_IN_DAY,
  toClockTime,
  toMinute,
} from '../time';

export type AbsenceDraft = Omit<Absence & AbsenceReason, 'updatedAt'>;

/** With `from` a new one starts as a blocked hour, without it as leave. */
export type AbsenceSubject =
  | {absence: Absence}
  | {
      staffId: string;
      date: LocalDate;
      from?: ClockTime;
      to?: ClockTime;
      kind?: AbsenceReason['kind'];
    };

export const hourFrom = (from: ClockTime = '12:00') => ({
  from,
  to: toClockTime(Math.min(toMinute(from) + 60, MINUTES_IN_DAY)),
});

export function absenceDraft(
  subject: AbsenceSubject,
  reasons: ReadonlyMap<string, AbsenceReason>,
  freshId: string,
): AbsenceDraft {
  if ('absence' in subject) {
    const {kind = 'leave', note = ''} = reasons.get(subject.absence.id) ?? {};
    return {...omit(subject.absence, ['updatedAt']), kind, note};
  }
  const {staffId, date, from, to, kind = from ? 'blocked' : 'leave'} = subject;
  const hour = kind === 'blocked' ? hourFrom(from) : null;
  return {
    id: freshId,
    staffId,
    kind,
    fromDate: date,
    toDate: date,
    from: hour?.from ?? null,
    to: hour && (to ?? hour.to),
    note: '',
  };
}
