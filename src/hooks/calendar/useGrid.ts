import {useMemo} from 'react';
import type {Grid} from '../../domain/calendar/grid';
import {useContentPadding} from '../useContentPadding';
import {useLayout} from '../useLayout';
import type {PageContent} from './usePageContent';

export type Size = {width: number; height: number};

/** Narrower than this, columns stop sharing the width and scroll. */
const NARROWEST_COLUMN = 84;
const SCROLLING_COLUMN = 102;
/** Half an hour fits a thumb on a phone, and two lines at a desk. */
const LEAST_HOUR_HEIGHT = {phone: 92, desk: 68};

/** Scales a page's columns to the room that they have. */
export function useGrid(
  {columns, hours, showsOneMember}: PageContent,
  size: Size,
): Grid {
  const {isDesk} = useLayout();
  const {paddingBottom: footRoom} = useContentPadding();
  const share = size.width / columns.length;
  const columnWidth =
    showsOneMember || share >= NARROWEST_COLUMN ? share : SCROLLING_COLUMN;
  const minuteHeight = Math.max(
    LEAST_HOUR_HEIGHT[isDesk ? 'desk' : 'phone'] / 60,
    (size.height - footRoom) / (hours.to - hours.from),
  );
  return useMemo(
    () => ({columns, hours, columnWidth, minuteHeight}),
    [columns, hours, columnWidth, minuteHeight],
  );
}
