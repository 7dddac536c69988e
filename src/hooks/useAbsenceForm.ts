import {omit} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Absence} from '../domain/model/schedule';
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
import {showToast} from '../utils/toast';
import {showFailure, useAction} from './useAction';
import {useCheckedForm} from './useCheckedForm';
import {useScheduleChange} from './useScheduleChange';

type Draft = Omit<Absence, 'updatedAt'>;

/** With `from` a new one starts as a blocked hour, without it as leave. */
export type AbsenceSubject =
  | {absence: Absence}
  | {
      staffId: string;
      date: LocalDate;
      from?: ClockTime;
      to?: ClockTime;
      kind?: Absence['kind'];
    };

export const hourFrom = (from: ClockTime = '12:00') => ({
  from,
  to: toClockTime(Math.min(toMinute(from) + 60, MINUTES_IN_DAY)),
});

function draftOf(subject: AbsenceSubject): Draft {
  if ('absence' in subject) return omit(subject.absence, ['updatedAt']);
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
  const {t} = useTranslation(['rota', 'common']);
  const changeSchedule = useScheduleChange();
  const [draft] = useState(() => draftOf(subject));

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
      action: {
        label: t('common:undo'),
        onPress: () => void save(draft).catch(showFailure),
      },
    });
  });

  return {...form, deletion};
}
