import {useEffect, useEffectEvent, useLayoutEffect, useRef} from 'react';
import {spotAt} from '../../domain/calendar/grid';
import {toLocal} from '../../domain/salonClock';
import type {LocalDate} from '../../domain/time';
import type {GridViewport} from './useGridViewport';

/** Leaves room above the first hour's label. */
const HEADROOM_MIN = 15;

/**
 * Keeps the chosen date in sight: the grid scrolls to it, and scrolling it away
 * chooses another. Returns the function that opens the grid at the present.
 */
export function useGridPosition(
  {grid, size, reach, across, down}: GridViewport,
  date: LocalDate,
  onScrollToDate: (date: LocalDate) => void,
) {
  const {columns, hours, columnWidth, minuteHeight} = grid;
  const scrolledTo = useRef<LocalDate>(undefined);
  const hasOpened = useRef(false);
  const dateAt = (share: number) =>
    spotAt(grid, {x: across.offset() + size.width * share, y: 0})?.column
      .date ?? date;

  const left = columns.findIndex(column => column.date === date) * columnWidth;

  function showDate() {
    if (columns.some(column => column.date !== date))
      across.scrollTo(left, reach.x);
  }

  const followDate = useEffectEvent(() => {
    if (date !== scrolledTo.current && left !== across.offset()) showDate();
    scrolledTo.current = undefined;
  });
  useLayoutEffect(() => followDate(), [date]);

  const followScroll = useEffectEvent(() => {
    const isInSight = dateAt(0.1) <= date && date <= dateAt(0.9);
    if (isInSight || scrolledTo.current) return;
    scrolledTo.current = dateAt(0.5);
    onScrollToDate(scrolledTo.current);
  });
  useEffect(() => across.subscribe(() => followScroll()), [across]);

  return function openAtPresent() {
    if (hasOpened.current) return;
    hasOpened.current = true;
    const now = toLocal(Date.now());
    const recentHour = Math.floor(now.minute / 60 - 0.5) * 60;
    const firstHour = Math.max(
      hours.from + 60,
      now.date === date ? recentHour : 0,
    );
    down.scrollTo(
      (firstHour - HEADROOM_MIN - hours.from) * minuteHeight,
      reach.y,
    );
    showDate();
  };
}
