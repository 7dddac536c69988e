import {useState} from 'react';
import {Animated, Platform, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import type {Column} from '../../domain/calendar/columns';
import type {Booking} from '../../domain/model/booking';
import type {Absence} from '../../domain/model/schedule';
import type {
  CalendarPage,
  CalendarParams,
} from '../../hooks/calendar/useCalendar';
import type {CalendarActions} from '../../hooks/calendar/useCalendarActions';
import type {Size} from '../../hooks/calendar/useGrid';
import {useGridGestures} from '../../hooks/calendar/useGridGestures';
import {useGridPosition} from '../../hooks/calendar/useGridPosition';
import {
  type GridViewport,
  useGridViewport,
} from '../../hooks/calendar/useGridViewport';
import type {PageContent} from '../../hooks/calendar/usePageContent';
import {ColumnHeads} from './ColumnHeads';
import {ColumnSheet} from './ColumnSheet';
import {DragGhost} from './DragGhost';
import {NowLine} from './NowLine';
import {Pages} from './Pages';
import {HourLines, RULER_WIDTH, TimeRuler} from './TimeRuler';

type Props = {
  page: CalendarPage;
  content: PageContent;
  room: Size;
  actions: CalendarActions;
  onShow: (params: CalendarParams) => void;
  onTurnPage: (direction: 1 | -1) => void;
};

const HEAD_HEIGHT = 46;
const BAND_HEIGHT = 26;

/** Leaves a browser the directions it can scroll in, and the rest to swipes. */
function browserPanning({isAtStart, isAtEnd}: GridViewport) {
  const fromStart = isAtEnd ? '' : 'pan-right';
  const fromFurther = isAtEnd ? 'pan-left' : 'pan-x';
  return Platform.select({
    web: {touchAction: `pan-y ${isAtStart ? fromStart : fromFurther}`},
  });
}

export function CalendarGrid({
  page,
  content,
  room,
  actions,
  onShow,
  onTurnPage,
}: Props) {
  const {view} = page;
  const {hours, showsOneMember} = content;
  const [chosenColumn, setChosenColumn] = useState<Column>();
  const isSolo = showsOneMember && page.team.length <= 1;
  const headsAreDays = view === 'week' && showsOneMember;
  const bandHeight = view === 'week' && !showsOneMember ? BAND_HEIGHT : 0;
  const headHeight = isSolo && view === 'day' ? 0 : HEAD_HEIGHT;
  const top = bandHeight + headHeight;

  const viewport = useGridViewport(content, {
    width: room.width - RULER_WIDTH,
    height: room.height - top,
  });
  const {grid, extent, across, down} = viewport;
  const openAtPresent = useGridPosition(viewport, page.date, date =>
    onShow({date}),
  );
  const {gesture, landing, isGesturing} = useGridGestures(viewport, {
    canBlock: actions.canBlock,
    onTapGap: actions.book,
    onDrop: actions.drop,
    onTurnPage,
  });

  const open = useLatestCallback((item: Booking | Absence) => {
    // For a moment after a turn, a browser still lets the last page be tapped.
    const isOnPage = grid.columns.some(({bookings, away}) =>
      [...bookings, ...away.map(({absence}) => absence)].includes(item),
    );
    if (isGesturing() || !isOnPage) return;
    if ('services' in item) actions.openBooking(item);
    else actions.openAbsence(item);
  });

  return (
    <>
      <TimeRuler grid={grid} top={top} shift={down.shift} />
      <Animated.ScrollView
        horizontal
        ref={across.ref}
        bounces={false}
        scrollEventThrottle={1}
        onScroll={across.onScroll}
        contentContainerStyle={[styles.sheet, {width: extent.width}]}>
        {top > 0 && (
          <ColumnHeads
            viewport={viewport}
            today={page.today}
            areDays={headsAreDays}
            height={top}
            bandHeight={bandHeight}
            onPress={column =>
              headsAreDays
                ? onShow({view: 'day', date: column.date})
                : setChosenColumn(column)
            }
          />
        )}
        <Animated.ScrollView
          nestedScrollEnabled
          ref={down.ref}
          tabIndex={0}
          bounces={false}
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={1}
          onScroll={down.onScroll}
          onContentSizeChange={openAtPresent}
          style={styles.scroller}
          contentContainerStyle={{paddingBottom: viewport.footRoom}}>
          <GestureDetector gesture={gesture} touchAction="manipulation">
            <View collapsable={false} style={styles.canvas}>
              <View
                testID="calendar-grid"
                style={{...extent, ...browserPanning(viewport)}}>
                <HourLines {...hours} minuteHeight={grid.minuteHeight} />
                <NowLine grid={grid} />
                <Pages
                  {...viewport.size}
                  page={page}
                  near={viewport.near}
                  coloursByService={isSolo}
                  liftedId={landing?.booking?.id}
                  onOpen={open}
                />
                {landing && <DragGhost grid={grid} landing={landing} />}
              </View>
            </View>
          </GestureDetector>
        </Animated.ScrollView>
      </Animated.ScrollView>
      {chosenColumn && (
        <ColumnSheet
          column={chosenColumn}
          actions={actions}
          onShow={onShow}
          onClose={() => setChosenColumn(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: {flexDirection: 'column'},
  canvas: {cursor: 'pointer'},
  scroller: {flex: 1, outlineOffset: -2},
});
