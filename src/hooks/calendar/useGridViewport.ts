import {clamp, range} from 'es-toolkit';
import {useMemo, useSyncExternalStore} from 'react';
import {useContentPadding} from '../useContentPadding';
import {type Size, useGrid} from './useGrid';
import type {PageContent} from './usePageContent';
import {useScrollAxis} from './useScrollAxis';

export type GridViewport = ReturnType<typeof useGridViewport>;

/** Scrolls a page's grid within its room, and knows which columns are in sight. */
export function useGridViewport(content: PageContent, size: Size) {
  const {paddingBottom: footRoom} = useContentPadding();
  const across = useScrollAxis('x');
  const down = useScrollAxis('y');
  const grid = useGrid(content, size);
  const {columns, hours, columnWidth, minuteHeight} = grid;
  const extent = {
    width: columnWidth * columns.length,
    height: minuteHeight * (hours.to - hours.from),
  };
  const reach = {
    x: extent.width - size.width,
    y: extent.height + footRoom - size.height,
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
  const inSight = Math.ceil(size.width / columnWidth) + 1;
  /** The places of the columns in sight, and of one more on either side. */
  const near = useMemo(
    () => range(leftmost - 1, leftmost + inSight + 1),
    [leftmost, inSight],
  );

  return {
    grid,
    size,
    extent,
    reach,
    footRoom,
    across,
    down,
    near,
    isAtStart,
    isAtEnd,
  };
}
