import {memo} from 'react';
import {View} from 'react-native';
import type {Column} from '../../domain/calendar/columns';
import type {Grid} from '../../domain/calendar/grid';
import {piecesOf, shadesOf} from '../../domain/calendar/layout';
import {formatDate} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import type {Absence} from '../../domain/model/schedule';
import {intersect, type Span} from '../../domain/schedule/spans';
import {toMinute} from '../../domain/time';
import {themedStyles} from '../../hooks/useTheme';
import {BookingBlock, NARROW} from './BookingBlock';
import {AbsenceShade, ColumnShade} from './ColumnShade';

type Props = {
  grid: Grid;
  column: Column;
  index: number;
  coloursByService: boolean;
  /** The booking being dragged. */
  liftedId: string | undefined;
  onOpen: (item: Booking | Absence) => void;
};

export const DayColumn = memo(function DayColumn({
  grid,
  column,
  index,
  coloursByService,
  liftedId,
  onOpen,
}: Props) {
  const styles = useStyles();
  const {columns, hours, columnWidth: width, minuteHeight} = grid;
  const {member, date} = column;
  const boxOf = ({from, to}: Span) => ({
    top: (from - hours.from) * minuteHeight,
    height: (to - from) * minuteHeight,
  });
  const endsTeamDay =
    columns[index - 1]?.date === date &&
    (columns[index + 1]?.date ?? date) !== date;

  return (
    <View
      role="group"
      aria-label={`${member.name}, ${formatDate(date, 'day')}`}
      style={[
        styles.column,
        endsTeamDay && styles.dayEnd,
        {left: index * width, width},
      ]}>
      {shadesOf(column, hours).map(({kind, ...span}, place) => (
        <ColumnShade
          key={place}
          kind={kind}
          isNarrow={width < NARROW}
          {...boxOf(span)}
        />
      ))}
      {column.away.map(({absence, ...away}) => (
        <AbsenceShade
          key={absence.id}
          absence={absence}
          onOpen={onOpen}
          {...boxOf(intersect(away, hours) ?? away)}
        />
      ))}
      {piecesOf(column.bookings).map(({booking, lane, lanes, ...span}) => {
        const sinceStart = span.from - toMinute(booking.time);
        return (
          <BookingBlock
            key={`${booking.id}+${sinceStart}`}
            booking={booking}
            {...boxOf(span)}
            left={(lane * (width - 2)) / lanes}
            width={(width - 2) / lanes}
            memberColor={coloursByService ? undefined : member.color}
            isContinued={sinceStart > 0}
            isLifted={booking.id === liftedId}
            onOpen={onOpen}
          />
        );
      })}
    </View>
  );
});

const useStyles = themedStyles(({colors}) => ({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  dayEnd: {borderRightWidth: 2, borderColor: colors.controlBorder},
}));
