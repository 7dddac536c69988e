import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../hooks/useTheme';
import {Text} from './Text';

const RADIUS = 44;
const LENGTH = 2 * Math.PI * RADIUS;
const ring = {cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 11};

type Props = {
  /** What a screen reader says. */
  label: string;
  value: number;
  max: number;
  text?: string;
  size?: number;
};

export function ProgressRing({
  label,
  value,
  max,
  text = `${value}/${max}`,
  size = 56,
}: Props) {
  const {colors, tones} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.ring, {width: size, height: size}]}>
      <Svg
        viewBox="0 0 100 100"
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}>
        <Circle {...ring} stroke={colors.border} />
        {value > 0 && (
          <Circle
            {...ring}
            stroke={tones.accent.vivid}
            strokeDasharray={[(value / max) * LENGTH, LENGTH]}
            strokeLinecap="round"
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Text variant="button" allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});
