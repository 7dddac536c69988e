import {uniq, upperFirst} from 'es-toolkit';
import {Animated, View} from 'react-native';
import {memberTone, radii, spacing} from '../../config/tokens';
import {holdsSlot} from '../../domain/bookings/status';
import type {Column} from '../../domain/calendar/columns';
import {columnsAt} from '../../domain/calendar/grid';
import {formatDate} from '../../domain/format';
import {guessShortName} from '../../domain/names';
import {takesBookings} from '../../domain/team/members';
import {calendarDay, type LocalDate, weekdayOf} from '../../domain/time';
import type {GridViewport} from '../../hooks/calendar/useGridViewport';
import {themedStyles, useTheme} from '../../hooks/useTheme';
import {i18n} from '../../i18n';
import {Avatar} from '../common/Avatar';
import {memoControl} from '../common/memoControl';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';

const ROOM_FOR_AVATAR = 124;
const ROOM_FOR_FULL_NAME = 168;
const BAND_LABEL_WIDTH = 150;
const t = i18n.getFixedT(null, ['calendar', 'rota']);
const oneLine = {numberOfLines: 1, maxFontSizeMultiplier: 1.2};

type Props = {
  viewport: GridViewport;
  today: LocalDate;
  /** In one member's week. Otherwise they are members. */
  areDays: boolean;
  height: number;
  /** Of the days' names, above the members in a team's week. */
  bandHeight: number;
  onPress: (column: Column) => void;
};

export function ColumnHeads({
  viewport,
  today,
  areDays,
  height,
  bandHeight,
  onPress,
}: Props) {
  const styles = useStyles();
  const width = viewport.grid.columnWidth;
  const near = columnsAt(viewport.grid, viewport.near);
  const bands = bandHeight > 0 ? uniq(near.map(({column}) => column.date)) : [];
  return (
    <View style={[styles.heads, {height}]}>
      {bands.map(date => (
        <DayBand
          key={weekdayOf(date)}
          viewport={viewport}
          date={date}
          isToday={date === today}
          height={bandHeight}
        />
      ))}
      {near.map(({column, index}) => {
        const {date, member} = column;
        const place = {
          top: bandHeight,
          left: index * width,
          width,
          onPress: () => onPress(column),
        };
        return areDays ? (
          <DayHead
            key={index}
            {...place}
            date={date}
            isToday={date === today}
          />
        ) : (
          <MemberHead
            key={index}
            {...place}
            member={member}
            summary={summaryOf(column)}
          />
        );
      })}
    </View>
  );
}

type Day = {date: LocalDate; isToday: boolean};

/** Its name slides along, to stay in sight for as long as the day does. */
function DayBand({
  viewport: {grid, across},
  date,
  isToday,
  height,
}: Day & Pick<Props, 'viewport' | 'height'>) {
  const styles = useStyles();
  const isOfDay = (column: Column) => column.date === date;
  const left = grid.columns.findIndex(isOfDay) * grid.columnWidth;
  const width = grid.columns.filter(isOfDay).length * grid.columnWidth;
  const slide = Math.max(1, width - BAND_LABEL_WIDTH);
  const translateX = across.position.interpolate({
    inputRange: [left, left + slide],
    outputRange: [0, slide],
    extrapolate: 'clamp',
  });
  return (
    <View
      style={[styles.band, isToday && styles.todayBand, {left, width, height}]}>
      <Animated.View style={[styles.bandLabel, {transform: [{translateX}]}]}>
        <Text
          variant="label"
          tone={isToday ? 'accent' : 'default'}
          {...oneLine}>
          {upperFirst(formatDate(date, 'day'))}
        </Text>
      </Animated.View>
    </View>
  );
}

type Place = {top: number; left: number; width: number; onPress: () => void};

const DayHead = memoControl(function DayHead({
  date,
  isToday,
  onPress,
  ...box
}: Day & Place) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={formatDate(date)}
      onPress={onPress}
      style={[styles.head, box]}>
      <View style={[styles.day, isToday && styles.today]}>
        <Text
          variant="caption"
          tone={isToday ? 'onFill' : 'muted'}
          {...oneLine}>
          {formatDate(date, 'weekdayShort')}
        </Text>
        <Text
          variant="heading"
          tone={isToday ? 'onFill' : 'default'}
          {...oneLine}>
          {calendarDay(date).date()}
        </Text>
      </View>
    </Touchable>
  );
});

function summaryOf({
  member,
  bookings,
  working,
  away,
  shift,
  isSalonOpen,
}: Column) {
  const guests = bookings.filter(({status}) => holdsSlot(status)).length;
  if (!takesBookings(member)) return t('column.former');
  if (guests > 0) return t('column.guests', {number: guests});
  if (working.length > 0) return t('column.free');
  if (shift && away.length > 0) return t('rota:away');
  return t(isSalonOpen ? 'column.dayOff' : 'column.closed');
}

type MemberProps = Pick<Column, 'member'> & Place & {summary: string};

const MemberHead = memoControl(function MemberHead({
  member: {name, color},
  summary,
  onPress,
  ...box
}: MemberProps) {
  const {width} = box;
  const styles = useStyles();
  const {vivid} = memberTone(useTheme(), color);
  return (
    <Touchable
      aria-label={name}
      onPress={onPress}
      style={[
        styles.head,
        styles.member,
        {...box, width: width - 4, borderColor: vivid},
      ]}>
      {width >= ROOM_FOR_AVATAR && (
        <Avatar name={name} colorIndex={color} size={30} />
      )}
      <View style={styles.texts}>
        <Text variant="strong" {...oneLine}>
          {width >= ROOM_FOR_FULL_NAME ? name : guessShortName(name)}
        </Text>
        <Text variant="label" tone="muted" style={styles.summary} {...oneLine}>
          {summary}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles(({colors, tones}) => ({
  heads: {borderBottomWidth: 1, borderColor: colors.border},
  head: {
    position: 'absolute',
    bottom: 0,
    justifyContent: 'center',
    outlineOffset: -2,
  },
  band: {
    position: 'absolute',
    justifyContent: 'center',
    borderRightWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: tones.neutral.tint,
  },
  todayBand: {backgroundColor: tones.accent.tint},
  bandLabel: {maxWidth: BAND_LABEL_WIDTH, paddingLeft: spacing.sm},
  day: {
    minWidth: 40,
    alignSelf: 'center',
    alignItems: 'center',
    paddingTop: 3,
    borderRadius: radii.input,
  },
  today: {backgroundColor: tones.accent.fill},
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: 2,
    paddingLeft: spacing.xs,
    borderBottomWidth: 3,
  },
  texts: {flex: 1},
  summary: {fontWeight: '400'},
}));
