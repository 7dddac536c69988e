import {compact} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {spacing} from '../../config/tokens';
import type {Column} from '../../domain/calendar/columns';
import type {Grid} from '../../domain/calendar/grid';
import {piecesOf, shadesOf} from '../../domain/calendar/layout';
import {formatDate, formatSpan} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import type {Absence} from '../../domain/model/schedule';
import {intersect, type Span} from '../../domain/schedule/spans';
import {toMinute} from '../../domain/time';
import {themedStyles} from '../../hooks/useTheme';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {BLOCK_RADIUS, BookingBlock} from './BookingBlock';

const LINE_HEIGHT = 14;

type Props = {
  grid: Grid;
  column: Column;
  index: number;
  coloursByService: boolean;
  opensAbsences: boolean;
  /** The booking being dragged. */
  liftedId: string | undefined;
  onOpen: (item: Booking | Absence) => void;
};

export const DayColumn = memo(function DayColumn({
  grid,
  column,
  index,
  coloursByService,
  opensAbsences,
  liftedId,
  onOpen,
}: Props) {
  const {t} = useTranslation(['calendar', 'rota']);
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
  const caption = (text: string, span: Span) => {
    const lines = Math.floor(boxOf(span).height / LINE_HEIGHT);
    return (
      lines > 0 && (
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={lines}
          maxFontSizeMultiplier={1.2}
          style={styles.caption}>
          {text}
        </Text>
      )
    );
  };

  return (
    <View
      role="group"
      aria-label={t('column.label', {
        name: member.name,
        date: formatDate(date, 'day'),
      })}
      style={[
        styles.column,
        endsTeamDay && styles.dayEnd,
        {left: index * width, width},
      ]}>
      {shadesOf(column, hours).map(({kind, ...span}, place) => (
        <View
          key={place}
          testID={`shade-${kind}`}
          style={[styles.shade, styles[kind], boxOf(span)]}>
          {kind !== 'closed' && caption(t(`shade.${kind}`), span)}
        </View>
      ))}
      {column.away.map(({absence, ...away}) => {
        const span = intersect(away, hours) ?? away;
        const words = compact([
          t(`rota:kinds.${absence.kind}`),
          absence.note,
          absence.from && formatSpan(away),
        ]);
        return (
          <Touchable
            key={absence.id}
            aria-label={words.join(', ')}
            disabled={!opensAbsences}
            onPress={() => onOpen(absence)}
            style={[styles.shade, styles.absence, boxOf(span)]}>
            {caption(words.join('\n'), span)}
          </Touchable>
        );
      })}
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

const useStyles = themedStyles(({colors, tones, scheme}) => {
  // See-through, so that the hour lines run on under it.
  const grey = {
    backgroundColor:
      scheme === 'dark' ? `${colors.page}B3` : `${tones.neutral.vivid}29`,
  };
  return {
    column: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      borderRightWidth: 1,
      borderColor: colors.border,
    },
    dayEnd: {borderRightWidth: 2, borderColor: colors.controlBorder},
    shade: {
      position: 'absolute',
      left: 0,
      right: 0,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
    },
    closed: grey,
    break: grey,
    cleanup: grey,
    gap: {
      marginLeft: 2,
      borderLeftWidth: 3,
      borderStyle: 'dotted',
      borderColor: tones.neutral.line,
    },
    absence: {
      marginHorizontal: 2,
      borderWidth: 1,
      borderColor: tones.neutral.line,
      borderRadius: BLOCK_RADIUS,
      backgroundColor: tones.neutral.tint,
      opacity: 1,
    },
    caption: {
      paddingHorizontal: spacing.xs / 2,
      fontWeight: '500',
      textAlign: 'center',
    },
  };
});
