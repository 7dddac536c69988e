/** @jsxImportSource preact */
import {useMemo, useRef} from 'preact/hooks';
import type {LocalDate} from '../../../src/domain/daysAndMinutes';
import type {FreeTimes} from '../../../src/domain/guest/freeTimes';
import type {Page} from '../boot';
import {dateText, leafOf} from '../dates';
import {usePage} from '../hooks/usePage';
import {Icon} from './Icon';
import {Strip} from './Strip';

type Props = {
  times: FreeTimes;
  chosen: LocalDate;
  onPick: (date: LocalDate) => void;
  onMore?: () => void;
};

const tilesOf = ({days, closed, today}: FreeTimes, {time}: Page['texts']) =>
  Object.entries(days).map(([date, free]) => {
    const whyNot = closed.includes(date) ? time.closed : time.full;
    const mark = free.length > 0 ? '' : whyNot;
    return {
      ...leafOf(date),
      date,
      mark,
      label: `${dateText(date, 'day')} ${mark}`,
      weekday: date === today ? time.today : dateText(date, 'weekdayShort'),
    };
  });

export function DayPicker({times, chosen, onPick, onMore}: Props) {
  const {texts} = usePage();
  const strip = useRef<HTMLDivElement>(null);
  const tiles = useMemo(() => tilesOf(times, texts), [times, texts]);
  const turn = (pages: number) => () =>
    strip.current?.scrollBy(pages * strip.current.clientWidth, 0);

  return (
    <div>
      <div class="month">
        <h3>{dateText(chosen, 'day')}</h3>
        <button
          class="round"
          aria-label={texts.time.earlier}
          onClick={turn(-0.8)}>
          <Icon name="left" />
        </button>
        <button class="round" aria-label={texts.time.later} onClick={turn(0.8)}>
          <Icon name="right" />
        </button>
      </div>
      <Strip
        kind="days"
        label={texts.time.day}
        chosen={chosen}
        scroller={strip}>
        {tiles.map(({date, label, weekday, day, month, mark}) => (
          <label class="option" key={date}>
            <input
              type="radio"
              name="day"
              aria-label={label}
              disabled={mark !== ''}
              checked={date === chosen}
              onChange={() => onPick(date)}
            />
            <span class="day" aria-hidden="true">
              {weekday} <b>{day}</b> {mark || month}
            </span>
          </label>
        ))}
        {onMore && (
          <button class="button soft" onClick={onMore}>
            {texts.time.more}
          </button>
        )}
      </Strip>
    </div>
  );
}
