import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import type {InputOf} from '../../domain/operations';
import type {ExceptionRun} from '../../domain/schedule/exceptionRuns';
import type {Holiday} from '../../domain/schedule/holidays';
import type {LocalDate} from '../../domain/time';
import {teamActions} from '../../store/teamActions';
import {showSaved, showToast, undoAction} from '../../utils/toast';
import {useScheduleChange} from './useScheduleChange';

type Run = InputOf<'exceptionDay.set'>;

function spanning(dates: readonly (LocalDate | null | undefined)[]) {
  const sorted = compact(dates).sort();
  return {from: sorted[0], to: sorted.at(-1)};
}

export function useExceptionDays() {
  const {t} = useTranslation('rota');
  const changeSchedule = useScheduleChange();

  function save(run: Run, onSaved?: () => void) {
    const {date, toDate, replaces} = run;
    const dates = spanning([date, toDate, replaces?.date, replaces?.toDate]);
    return changeSchedule(dates, async () => {
      await teamActions.setExceptionDays(run);
      showSaved();
      onSaved?.();
    });
  }

  /** This too can leave bookings behind: those of an extra open day. */
  function remove(run: ExceptionRun, onRemoved: () => void) {
    const {date, toDate} = run;
    return changeSchedule({from: date, to: toDate}, async () => {
      await teamActions.deleteExceptionDays({date, toDate});
      showToast({
        text: t('exceptions.deleted'),
        action: undoAction(() => save(run)),
      });
      onRemoved();
    });
  }

  const closeOn = (holidays: readonly Holiday[]) =>
    changeSchedule(spanning(holidays.map(({date}) => date)), () =>
      Promise.all(
        holidays.map(({date, name}) =>
          teamActions.setExceptionDays({
            date,
            closed: true,
            reason: t(`holidays.names.${name}`),
          }),
        ),
      ),
    );

  return {save, remove, closeOn};
}
