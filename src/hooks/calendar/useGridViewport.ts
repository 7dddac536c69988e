import {clamp} from 'es-toolkit';
import {useDeferredValue, useMemo, useSyncExternalStore} from 'react';
import type {Grid} from '../../domain/calendar/grid';
import {useContentPadding} from '../useContentPadding';
import {useLayout} from '../useLayout';
import {useScrollAxis} from './useScrollAxis';

export type Size = {width: number; height: number};
export type GridViewport = ReturnType<typeof useGridViewport>;

/** Narrower than this, columns stop sharing the width and scroll. */
const NARROWEST_COLUMN = 84;
const SCROLLING_COLUMN = 102;
/** Half an hour fits a thumb on a phone, and two lines at a desk. */
const LEAST_HOUR_HEIGHT = {phone: 92, desk: 68};

type Layout = Pick<Grid, 'columns' | 'hours'> & {size: Size; mustFit: boolean};

/** Scales the columns to the room they have, and knows which are in sight. */
export function useGridViewport({columns, hours, size, mustFit}: Layout) {
  const {isDesk} = useLayout();
  const {paddingBottom: footRoom} = useContentPadding();
  const across = useScrollAxis('x');
  const down = useScrollAxis('y');

  const share = size.width / columns.length;
  const columnWidth =
    mustFit || share >= NARROWEST_COLUMN ? share : SCROLLING_COLUMN;
  const minutes = hours.to - hours.from;
  const minuteHeight = Math.max(
    LEAST_HOUR_HEIGHT[isDesk ? 'desk' : 'phone'] / 60,
    (size.height - footRoom) / minutes,
  );
  const grid: Grid = useMemo(
    () => ({columns, hours, columnWidth, minuteHeight}),
    [columns, hours, columnWidth, minuteHeight],
  );
  const content = {
    width: columnWidth * columns.length,
    height: minuteHeight * minutes,
  };
  const reach = {
    x: content.width - size.width,
    y: content.height + footRoom - size.height,
  };

  const leftmost = useSyncExternalStore(across.subscribe, () =>
    Math.floor(clamp(across.offset(), 0, Math.max(0, reach.x)) / columnWidth),
  );
  const isAtStart = useSyncExternalStore(
    across.subscribe,
    () => across.offset() < 1,
  );
  const isAtEnd = useSyncExternalStore(
    across.subscribe,
    () => across.offset() > reach.x - 1,
  );
  // A new page first paints what is in sight, and its surroundings just after.
  const firstDate = columns[0]?.date;
  const isSettled = useDeferredValue(firstDate) === firstDate;
  const spare = isSettled ? 1 : 0;
  const end = isSettled
    ? (leftmost + 1) * columnWidth + size.width
    : across.offset() + size.width;
  const near = columns
    .map((column, index) => ({column, index}))
    .slice(Math.max(0, leftmost - spare), Math.ceil(end / columnWidth) + spare);
  const topMinute = hours.from + down.offset() / minuteHeight;
  const hoursDrawn = isSettled
    ? hours
    : {from: topMinute, to: topMinute + size.height / minuteHeight};

  return {
    grid,
    size,
    content,
    reach,
    footRoom,
    across,
    down,
    near,
    hoursDrawn,
    isAtStart,
    isAtEnd,
  };
}
