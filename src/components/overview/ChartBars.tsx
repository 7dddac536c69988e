import {StyleSheet, View} from 'react-native';
import Svg, {G, Line, Rect} from 'react-native-svg';
import type {OverviewDay} from '../../domain/overview/summary';
import {useTheme} from '../../hooks/useTheme';

export const PLOT_HEIGHT = 160;
/** How much of its column a bar takes. */
const BAR_SHARE = 0.6;

const percent = (share: number) => `${share * 100}%`;

/** Where an amount lies on a scale that ends at the last tick, inside the outer lines. */
export const levelOf = (amountHuf: number, ticks: readonly number[]) =>
  1 + (PLOT_HEIGHT - 2) * (1 - amountHuf / Math.max(...ticks));

type Props = {
  days: readonly OverviewDay[];
  ticks: readonly number[];
  corner: number;
};

export function ChartBars({days, ticks, corner}: Props) {
  const {colors, tones} = useTheme();
  const bar = (index: number, amountHuf: number) => ({
    x: percent((index + (1 - BAR_SHARE) / 2) / days.length),
    y: levelOf(amountHuf, ticks),
    width: percent(BAR_SHARE / days.length),
    height: levelOf(0, ticks) - levelOf(amountHuf, ticks),
    rx: corner,
  });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.bars]}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        {ticks.map(tick => (
          <Line
            key={tick}
            x1="0%"
            x2="100%"
            y1={levelOf(tick, ticks)}
            y2={levelOf(tick, ticks)}
            stroke={tick === 0 ? colors.controlBorder : tones.neutral.line}
            strokeDasharray={tick === 0 ? undefined : [2, 4]}
          />
        ))}
        {days.map(({date, revenueHuf, openHuf}, index) => (
          <G key={date} stroke={tones.accent.fill}>
            {openHuf > 0 && (
              <Rect
                {...bar(index, revenueHuf + openHuf)}
                fill={tones.accent.tint}
              />
            )}
            {revenueHuf > 0 && (
              <Rect {...bar(index, revenueHuf)} fill={tones.accent.fill} />
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {pointerEvents: 'none'},
});
