import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, spacing} from '../../config/tokens';
import {formatDate} from '../../domain/format';
import {axisTicks} from '../../domain/overview/axis';
import type {OverviewDay} from '../../domain/overview/summary';
import {
  calendarDay,
  daysBetween,
  type LocalDate,
  mondayOf,
  WEEKDAYS,
} from '../../domain/time';
import {themedStyles} from '../../hooks/useTheme';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {ChartBars, levelOf, PLOT_HEIGHT} from './ChartBars';

const HUF_PER_UNIT = 1000;
const LABEL_HEIGHT = 22;
const DIGIT_WIDTH = 8;

const weekLabel = (date: LocalDate) => formatDate(date, 'weekdayShort');

/** The picked day, and the Mondays that its label leaves room for. */
function monthLabel(date: LocalDate, picked: LocalDate) {
  const distance = Math.abs(daysBetween(date, picked));
  const isNamed = distance === 0 || (distance > 2 && mondayOf(date) === date);
  return isNamed ? calendarDay(date).date() : '';
}

type Props = {
  days: readonly OverviewDay[];
  picked: LocalDate;
  /** A bar in words, for those who cannot see it. */
  describe: (day: OverviewDay) => string;
  onPick: (date: LocalDate) => void;
};

export function RevenueChart({days, picked, describe, onPick}: Props) {
  const {t} = useTranslation('overview');
  const styles = useStyles();
  const isWeek = days.length <= WEEKDAYS.length;
  const ticks = axisTicks(
    Math.max(...days.map(day => day.revenueHuf + day.openHuf)),
  );
  const digits = String(Math.max(...ticks) / HUF_PER_UNIT).length;

  return (
    <View style={styles.chart}>
      <View aria-hidden style={{width: digits * DIGIT_WIDTH}}>
        {ticks.map(tick => (
          <Text
            key={tick}
            variant="caption"
            tone="muted"
            allowFontScaling={false}
            style={[
              styles.tick,
              {top: levelOf(tick, ticks) - LABEL_HEIGHT / 2},
            ]}>
            {tick / HUF_PER_UNIT}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('chart.title')} style={styles.plot}>
        {days.map(day => (
          <Touchable
            key={day.date}
            role="radio"
            aria-checked={day.date === picked}
            aria-label={describe(day)}
            onPress={() => onPick(day.date)}
            style={styles.column}>
            {day.date === picked && <View style={styles.pointer} />}
            <Text
              variant="caption"
              tone={day.date === picked ? 'onFill' : 'muted'}
              align="center"
              allowFontScaling={false}
              style={[
                styles.day,
                !isWeek && styles.narrow,
                day.date === picked && styles.picked,
              ]}>
              {isWeek ? weekLabel(day.date) : monthLabel(day.date, picked)}
            </Text>
          </Touchable>
        ))}
        <ChartBars days={days} ticks={ticks} corner={isWeek ? 5 : 2} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  chart: {flexDirection: 'row', gap: spacing.sm},
  tick: {position: 'absolute', right: 0, lineHeight: LABEL_HEIGHT},
  plot: {flex: 1, flexDirection: 'row'},
  column: {
    flex: 1,
    alignItems: 'center',
    paddingTop: PLOT_HEIGHT + spacing.xs,
    borderRadius: spacing.sm,
  },
  pointer: {
    position: 'absolute',
    top: 0,
    bottom: LABEL_HEIGHT,
    width: 1,
    backgroundColor: colors.controlBorder,
  },
  day: {
    width: 32,
    lineHeight: LABEL_HEIGHT,
    borderRadius: radii.pill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  narrow: {width: LABEL_HEIGHT},
  picked: {backgroundColor: colors.text},
}));
