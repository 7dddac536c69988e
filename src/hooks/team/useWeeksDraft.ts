import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import type {Staff, WorkingHours} from '../../domain/model/staff';
import {workingHoursInput} from '../../domain/operations/workingHours';
import {isWeekB} from '../../domain/schedule/hours';
import {firstProblem} from '../../domain/schedule/shifts';
import {rotaFollowing} from '../../domain/setup/openingWeek';
import {addDays, mondayOf} from '../../domain/time';
import {teamActions} from '../../store/teamActions';
import {showFailure} from '../../utils/toast';
import {useSalon} from '../salon/useSalon';
import {useToday} from '../useNow';
import {useScreenForm} from '../useScreenForm';
import {useScheduleChange} from './useScheduleChange';

export const WEEK_LETTERS = ['A', 'B'] as const;

type Letter = (typeof WEEK_LETTERS)[number];

const AS_EDIT = {shouldDirty: true};

/** A member's one or two weeks while they are edited, one shown at a time. */
export function useWeeksDraft(member: Staff) {
  const today = useToday();
  const opening = useSalon().hours;
  const changeSchedule = useScheduleChange();
  const [shown, show] = useState<Letter>('A');
  const {control, formState, setValue, submit} = useScreenForm(
    workingHoursInput,
    rotaFollowing(member, opening),
    weeks => teamActions.setHours({id: member.id, ...weeks}),
    (_, saveAndLeave) => changeSchedule({staffId: member.id}, saveAndLeave),
  );
  const hours = useWatch({control, name: 'hours'});
  const weekB = useWatch({control, name: 'weekB'}) ?? null;
  const weekOf = (letter: Letter) =>
    letter === 'B' && weekB ? weekB.hours : hours;

  function edit(changes: Partial<Pick<Staff, 'hours' | 'weekB'>>) {
    const weeks = rotaFollowing({hours, weekB, ...changes}, opening);
    setValue('hours', weeks.hours, AS_EDIT);
    setValue('weekB', weeks.weekB, AS_EDIT);
  }

  function save() {
    const wrong = WEEK_LETTERS.find(each => weekOf(each).some(firstProblem));
    if (wrong) {
      show(wrong);
      showFailure(weekOf(wrong).map(firstProblem).find(Boolean));
    } else {
      submit();
    }
  }

  function setAlternates(alternates: boolean) {
    const second = member.weekB ?? {anchorMonday: mondayOf(today), hours};
    edit({weekB: alternates ? second : null});
    show('A');
  }

  function setWeek(week: WorkingHours[]) {
    if (shown === 'B' && weekB) edit({weekB: {...weekB, hours: week}});
    else edit({hours: week});
  }

  function swap() {
    if (!weekB) return;
    edit({weekB: {...weekB, anchorMonday: addDays(weekB.anchorMonday, -7)}});
  }

  return {
    week: weekOf(shown),
    setWeek,
    alternates: weekB !== null,
    setAlternates,
    /** The letter of the week that today is in. */
    current: weekB && isWeekB(weekB.anchorMonday, today) ? 'B' : 'A',
    shown,
    show,
    swap,
    submit: save,
    formState,
  };
}
