import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFetchedDates} from '../../hooks/booking/useBookings';
import type {
  CalendarPage,
  CalendarParams,
} from '../../hooks/calendar/useCalendar';
import type {CalendarActions} from '../../hooks/calendar/useCalendarActions';
import type {Size} from '../../hooks/calendar/useGrid';
import {usePageContent} from '../../hooks/calendar/usePageContent';
import {themedStyles} from '../../hooks/useTheme';
import {EmptyState} from '../common/EmptyState';
import {CalendarGrid} from './CalendarGrid';
import {CalendarNotices} from './CalendarNotices';
import {EmptyPageHint} from './EmptyPageHint';

type Props = {
  page: CalendarPage;
  /** At each, the grid opens afresh at the present. */
  returnsToToday: number;
  actions: CalendarActions;
  onShow: (params: CalendarParams) => void;
  onTurnPage: (direction: 1 | -1) => void;
};

/** All that lies under the toolbar: the grid, and what there is to say of it. */
export const CalendarPaper = memo(function CalendarPaper({
  returnsToToday,
  ...grid
}: Props) {
  const {t} = useTranslation('calendar');
  const styles = useStyles();
  const {page} = grid;
  const content = usePageContent(page.range, page.member);
  const loading = useFetchedDates(page.range);
  const isWhole = !loading.isLoading && !loading.failure;
  const [room, setRoom] = useState<Size>();
  return (
    <>
      <CalendarNotices page={page} {...loading} />
      {content.columns.length > 0 ? (
        <View
          style={styles.paper}
          onLayout={({nativeEvent: {layout}}) => setRoom(layout)}>
          {room && (
            <CalendarGrid
              key={[page.view, page.member?.id, returnsToToday].join()}
              {...grid}
              content={content}
              room={room}
            />
          )}
          {isWhole && <EmptyPageHint columns={content.columns} />}
        </View>
      ) : (
        <EmptyState
          icon="calendar-remove-outline"
          title={t('noColumn.title')}
          hint={t('noColumn.hint')}
        />
      )}
    </>
  );
});

const useStyles = themedStyles(({colors}) => ({
  paper: {flex: 1, flexDirection: 'row', backgroundColor: colors.card},
}));
