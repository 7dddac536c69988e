import {View} from 'react-native';
import type {Grid} from '../../domain/calendar/grid';
import {useNow} from '../../hooks/useNow';
import {themedStyles} from '../../hooks/useTheme';

/** Where the present lies on the grid, if it does. */
export function useNowOnGrid({
  columns,
  hours,
  columnWidth,
  minuteHeight,
}: Grid) {
  const {date, minute} = useNow();
  const first = columns.findIndex(column => column.date === date);
  if (first < 0 || minute <= hours.from || minute >= hours.to) return undefined;
  return {
    minute,
    top: (minute - hours.from) * minuteHeight,
    left: first * columnWidth,
    width: columns.filter(column => column.date === date).length * columnWidth,
  };
}

type Props = {grid: Grid};

export function NowLine({grid}: Props) {
  const styles = useStyles();
  const now = useNowOnGrid(grid);
  if (!now) return null;
  const {top, left, width} = now;
  // It shows only faintly through a booking, so as not to strike out a name.
  return (
    <>
      <View testID="now-line" style={[styles.line, {top, left, width}]} />
      <View style={[styles.line, styles.faint, {top, left, width}]} />
    </>
  );
}

const useStyles = themedStyles(({tones}) => ({
  line: {
    position: 'absolute',
    height: 1.5,
    backgroundColor: tones.danger.vivid,
    pointerEvents: 'none',
  },
  faint: {zIndex: 1, opacity: 0.25},
}));
