import {useEffect, useEffectEvent, useLayoutEffect, useRef} from 'react';
import {spotAt} from '../domain/calendar/grid';
import {toLocal} from '../domain/salonClock';
import type {LocalDate} from '../domain/time';
import type {GridViewport} from './useGridViewport';

const SHOWN_BEFORE_NOW_MIN = 75;
/** The grid starts an hour before the day does. */
const SKIPPED_MARGIN_MIN = 45;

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

  function showDate() {
    if (columns.every(column => column.date === date)) return;
    across.scrollTo(
      columns.findIndex(column => column.date === date) * columnWidth,
      reach.x,
    );
  }

  const followDate = useEffectEvent(() => {
    if (date !== scrolledTo.current) showDate();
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
    const skipped =
      now.date === date
        ? now.minute - SHOWN_BEFORE_NOW_MIN - hours.from
        : SKIPPED_MARGIN_MIN;
    down.scrollTo(skipped * minuteHeight, reach.y);
    showDate();
  };
}
