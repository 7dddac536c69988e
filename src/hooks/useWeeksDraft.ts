import {useNavigation} from '@react-navigation/native';
import {isEqual} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Staff, WorkingHours} from '../domain/model/staff';
import {refuse} from '../domain/refusal';
import {isWeekB} from '../domain/schedule/hours';
import type {Weeks} from '../domain/schedule/planning';
import {firstProblem} from '../domain/schedule/shifts';
import {rotaFollowing} from '../domain/setup/openingWeek';
import {addDays, mondayOf} from '../domain/time';
import {teamActions} from '../store/teamActions';
import {showToast} from '../utils/toast';
import {useAction} from './useAction';
import {useLeaveGuard} from './useLeaveGuard';
import {useToday} from './useNow';
import {useSalon} from './useSalon';
import {useScheduleChange} from './useScheduleChange';

export const WEEK_LETTERS = ['A', 'B'] as const;

type Letter = (typeof WEEK_LETTERS)[number];

/** A member's one or two weeks while they are edited, one shown at a time. */
export function useWeeksDraft(member: Staff) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const opening = useSalon().hours;
  const changeSchedule = useScheduleChange();
  const [edited, setEdited] = useState<Weeks>();
  const [shown, show] = useState<Letter>('A');

  const weeks = rotaFollowing(edited ?? member, opening);
  const {hours, weekB} = weeks;
  const weekOf = (letter: Letter) =>
    letter === 'B' && weekB ? weekB.hours : hours;
  const allowLeaving = useLeaveGuard(
    !isEqual(weeks, rotaFollowing(member, opening)),
  );

  const saving = useAction(async () => {
    for (const letter of WEEK_LETTERS) {
      const problem = weekOf(letter).map(firstProblem).find(Boolean);
      if (!problem) continue;
      show(letter);
      refuse(problem);
    }
    await changeSchedule({staffId: member.id}, async () => {
      await teamActions.setHours({id: member.id, ...weeks});
      showToast({text: t('saved')});
      allowLeaving();
      navigation.goBack();
    });
  });

  const setWeek = (week: WorkingHours[]) =>
    setEdited(
      shown === 'B' && weekB
        ? {hours, weekB: {...weekB, hours: week}}
        : {hours: week, weekB},
    );

  function setAlternates(alternates: boolean) {
    const second = member.weekB ?? {anchorMonday: mondayOf(today), hours};
    setEdited({hours, weekB: alternates ? second : null});
    show('A');
  }

  const swap = () =>
    setEdited({
      hours,
      weekB: weekB && {...weekB, anchorMonday: addDays(weekB.anchorMonday, -7)},
    });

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
    saving,
  };
}
