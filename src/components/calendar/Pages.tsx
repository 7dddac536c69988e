import {useIsFocused} from '@react-navigation/native';
import {uniqBy} from 'es-toolkit';
import {memo} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {columnsAt} from '../../domain/calendar/grid';
import {rangesAround} from '../../domain/calendar/pages';
import type {Booking} from '../../domain/model/booking';
import type {Absence} from '../../domain/model/schedule';
import type {DateRange} from '../../domain/time';
import type {CalendarPage} from '../../hooks/calendar/useCalendar';
import {type Size, useGrid} from '../../hooks/calendar/useGrid';
import {usePageContent} from '../../hooks/calendar/usePageContent';
import {useSettled} from '../../hooks/useSettled';
import {DayColumn} from './DayColumn';

type Shared = Size & {
  near: readonly number[];
  coloursByService: boolean;
  liftedId: string | undefined;
  onOpen: (item: Booking | Absence) => void;
};

type Props = Shared & {page: CalendarPage};

/**
 * The open page's columns. Those of the pages before and after it are built
 * afterwards and wait unseen, so that turning to one has only to show it.
 */
export function Pages({page, near, liftedId, ...shared}: Props) {
  const paintedPage = useSettled(page);
  const settledPage = useSettled(useIsFocused() ? paintedPage : null, null);
  const settledNear = useSettled(near);
  const ranges = uniqBy(
    [...(settledPage ? rangesAround(settledPage) : []), page.range],
    ({from}) => from,
  );

  return ranges.map(range => {
    const isOpen = range.from === page.range.from;
    // A browser styles a page afresh when this changes, so it follows the paint.
    const inert = range.from !== paintedPage.range.from;
    return (
      <View
        key={range.from}
        aria-hidden={!isOpen}
        collapsable={false}
        style={[styles.page, !isOpen && styles.waiting]}
        {...Platform.select({web: {inert}})}>
        <PageColumns
          {...shared}
          {...range}
          member={page.member}
          near={isOpen ? near : settledNear}
          liftedId={isOpen ? liftedId : undefined}
        />
      </View>
    );
  });
}

const PageColumns = memo(function PageColumns({
  from,
  to,
  member,
  width,
  height,
  near,
  ...rest
}: Shared & DateRange & Pick<CalendarPage, 'member'>) {
  const grid = useGrid(usePageContent({from, to}, member), {width, height});
  return columnsAt(grid, near).map(place => (
    <DayColumn key={place.index} grid={grid} {...place} {...rest} />
  ));
});

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    inset: 0,
    ...Platform.select({web: {willChange: 'opacity'}}),
  },
  waiting: {
    opacity: 0,
    zIndex: -1,
    ...Platform.select({native: {pointerEvents: 'none'}}),
  },
});
