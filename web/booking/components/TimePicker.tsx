/** @jsxImportSource preact */
import type {Slot} from '../../../src/domain/guest/freeTimes';
import {firstDayWithRoom, type LoadedTimes} from '../hooks/useFreeTimes';
import {usePage} from '../hooks/usePage';
import type {Steps} from '../hooks/useSteps';
import {DayPicker} from './DayPicker';
import {NoTimes} from './NoTimes';
import {Pending} from './Pending';
import {TimeGroups} from './TimeGroups';

type Props = {steps: Steps; times: LoadedTimes; onPick: (slot: Slot) => void};

function partOfDay({time}: Slot) {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function TimePicker({steps, times, onPick}: Props) {
  const {texts} = usePage();
  const {value} = times;
  if (!value) return <Pending {...times} />;

  const date =
    firstDayWithRoom(value, steps.choice.date) ?? firstDayWithRoom(value);
  if (!date) return <NoTimes />;

  const showDay = (day: string) => steps.change({date: day, time: ''});
  return (
    <>
      <DayPicker
        times={value}
        chosen={date}
        onPick={showDay}
        onMore={value.hasMore ? () => showDay(times.loadMore()) : undefined}
      />
      <TimeGroups
        slots={(value.days[date] ?? []).map(time => ({date, time}))}
        headingOf={slot => texts.time[partOfDay(slot)]}
        chosen={steps.choice}
        onPick={onPick}
      />
      <small>{texts.time.zone}</small>
    </>
  );
}
