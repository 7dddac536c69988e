import {omit} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Absence, AbsenceReason} from '../domain/model/schedule';
import {rotaOperations} from '../domain/operations/rota';
import {
  type ClockTime,
  type LocalDate,
  MINUTES_IN_DAY,
  toClockTime,
  toMinute,
} from '../domain/time';
import {teamActions} from '../store/teamActions';
import {newId} from '../utils/newId';
import {showToast, undoAction} from '../utils/toast';
import {useAction} from './useAction';
import {useCheckedForm} from './useCheckedForm';
import {useAbsenceReasons} from './useSalon';
import {useScheduleChange} from './useScheduleChange';

type Draft = Omit<Absence & AbsenceReason, 'updatedAt'>;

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

function draftOf(
  subject: AbsenceSubject,
  reasons: ReadonlyMap<string, AbsenceReason>,
): Draft {
  if ('absence' in subject) {
    const {kind = 'leave', note = ''} = reasons.get(subject.absence.id) ?? {};
    return {...omit(subject.absence, ['updatedAt']), kind, note};
  }
  const {staffId, date, from, to, kind = from ? 'blocked' : 'leave'} = subject;
  const hour = kind === 'blocked' ? hourFrom(from) : null;
  return {
    id: newId(),
    staffId,
    kind,
    fromDate: date,
    toDate: date,
    from: hour?.from ?? null,
    to: hour && (to ?? hour.to),
    note: '',
  };
}

export function useAbsenceForm(subject: AbsenceSubject, onDone: () => void) {
  const {t} = useTranslation('rota');
  const changeSchedule = useScheduleChange();
  const reasons = useAbsenceReasons();
  const [draft] = useState(() => draftOf(subject, reasons));

  const save = (absence: Draft, onSaved?: () => void) =>
    changeSchedule(
      {staffId: absence.staffId, from: absence.fromDate, to: absence.toDate},
      async () => {
        await teamActions.setAbsence(absence);
        showToast({text: t('absence.saved')});
        onSaved?.();
      },
    );

  const form = useCheckedForm(
    rotaOperations['absence.set'].input,
    draft,
    absence => save(absence, onDone),
  );

  const deletion = useAction(async () => {
    await teamActions.deleteAbsence({id: draft.id});
    onDone();
    showToast({
      text: t('absence.deleted'),
      action: undoAction(() => save(draft)),
    });
  });

  return {...form, deletion};
}
