import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {rotaOperations} from '../../domain/operations/rota';
import {
  absenceDraft,
  type AbsenceDraft,
  type AbsenceSubject,
} from '../../domain/schedule/absenceDraft';
import {teamActions} from '../../store/teamActions';
import {newId} from '../../utils/newId';
import {showToast, undoAction} from '../../utils/toast';
import {useAbsenceReasons} from '../salon/useSalon';
import {useAction} from '../useAction';
import {useCheckedForm} from '../useCheckedForm';
import {useScheduleChange} from './useScheduleChange';

export function useAbsenceForm(subject: AbsenceSubject, onDone: () => void) {
  const {t} = useTranslation('rota');
  const changeSchedule = useScheduleChange();
  const reasons = useAbsenceReasons();
  const [draft] = useState(() => absenceDraft(subject, reasons, newId()));

  const save = (absence: AbsenceDraft, onSaved?: () => void) =>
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
