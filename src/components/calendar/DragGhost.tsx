import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, shadows, spacing} from '../../config/tokens';
import {type Grid, isClear, type Landing} from '../../domain/calendar/grid';
import {formatSpan} from '../../domain/format';
import {selectShortName} from '../../hooks/booking/useGuestName';
import {useTheme} from '../../hooks/useTheme';
import {useSalonStore} from '../../store/salonStore';
import {Text} from '../common/Text';
import {BLOCK_RADIUS} from './BookingBlock';

const TAG = {width: 100, height: 24};

type Props = {grid: Grid; landing: Landing};

/** Where a drag would land, with its times above it, clear of the finger. */
export function DragGhost({grid, landing}: Props) {
  const {columns, hours, columnWidth: width, minuteHeight} = grid;
  const {booking, index, from, to} = landing;
  const {t} = useTranslation('calendar');
  const name = useSalonStore(
    state => booking && selectShortName(state, booking),
  );
  const fits = isClear(landing);
  const tone = fits ? 'accent' : 'warning';
  const {fill, tint} = useTheme().tones[tone];
  const top = (from - hours.from) * minuteHeight;
  const left = index * width;
  return (
    <>
      <View
        style={[
          styles.ghost,
          {
            top,
            left,
            width,
            height: (to - from) * minuteHeight,
            borderColor: fill,
            backgroundColor: tint,
          },
        ]}>
        <Text variant="label" tone={tone}>
          {compact([name ?? t('block'), !fits && t('notFree')]).join('\n')}
        </Text>
      </View>
      <View
        role="status"
        style={[
          styles.tag,
          {
            top: Math.max(0, top - TAG.height - 2),
            left: Math.max(
              0,
              Math.min(
                left + (width - TAG.width) / 2,
                columns.length * width - TAG.width,
              ),
            ),
            backgroundColor: fill,
          },
        ]}>
        <Text variant="label" tone="onFill" allowFontScaling={false}>
          {formatSpan(landing)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ghost: {
    position: 'absolute',
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: BLOCK_RADIUS,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  tag: {
    ...TAG,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
