import {range} from 'es-toolkit';
import {memo} from 'react';
import {Animated, View} from 'react-native';
import {radii} from '../../config/tokens';
import type {Grid} from '../../domain/calendar/grid';
import {formatTime} from '../../domain/format';
import type {Span} from '../../domain/schedule/spans';
import type {ScrollAxis} from '../../hooks/calendar/useScrollAxis';
import {themedStyles} from '../../hooks/useTheme';
import {Text} from '../common/Text';
import {useNowOnGrid} from './NowLine';

export const RULER_WIDTH = 40;
const LABEL_HEIGHT = 14;

type Scale = Span & Pick<Grid, 'minuteHeight'>;

type Props = {
  grid: Grid;
  /** The height of the column heads. */
  top: number;
  shift: ScrollAxis['shift'];
};

export function TimeRuler({grid, top, shift}: Props) {
  const styles = useStyles();
  const now = useNowOnGrid(grid);
  return (
    <View aria-hidden style={[styles.ruler, {marginTop: top - 1}]}>
      <Animated.View style={{transform: [{translateY: shift}]}}>
        <HourLabels
          {...grid.hours}
          minuteHeight={grid.minuteHeight}
          clearOf={now?.minute}
        />
        {now && (
          <View style={[styles.label, styles.now, {top: now.top}]}>
            <Text variant="caption" tone="onFill" allowFontScaling={false}>
              {formatTime(now.minute)}
            </Text>
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const HourLabels = memo(function HourLabels({
  from,
  to,
  minuteHeight,
  clearOf = Infinity,
}: Scale & {clearOf?: number}) {
  const styles = useStyles();
  return range(from + 60, to, 60)
    .filter(minute => Math.abs(minute - clearOf) * minuteHeight > LABEL_HEIGHT)
    .map(minute => (
      <View
        key={minute}
        style={[styles.label, {top: (minute - from) * minuteHeight}]}>
        <Text variant="caption" tone="muted" allowFontScaling={false}>
          {formatTime(minute)}
        </Text>
      </View>
    ));
});

export const HourLines = memo(function HourLines({
  from,
  to,
  minuteHeight,
}: Scale) {
  const styles = useStyles();
  return range(from + 30, to + 1, 30).map(minute => (
    <View
      key={minute}
      style={[
        styles.line,
        minute % 60 > 0 && styles.half,
        {top: (minute - from) * minuteHeight},
      ]}
    />
  ));
});

const useStyles = themedStyles(({colors, tones}) => ({
  ruler: {
    width: RULER_WIDTH,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  label: {
    position: 'absolute',
    left: 1,
    right: 1,
    alignItems: 'center',
    marginTop: -LABEL_HEIGHT / 2,
  },
  now: {borderRadius: radii.pill, backgroundColor: tones.danger.fill},
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  half: {opacity: 0.4},
}));
