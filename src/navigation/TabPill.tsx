import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import {radii} from '../config/tokens';
import {themedStyles} from '../hooks/useTheme';

const SPRING = {damping: 22, stiffness: 260, mass: 0.9};

type Props = {
  index: number;
  /** From one tab to the next. */
  step: {x: number; y: number};
  style: StyleProp<ViewStyle>;
};

/** Springs under the open tab. */
export function TabPill({index, step: {x, y}, style}: Props) {
  const styles = useStyles();
  const place = useDerivedValue(() => withSpring(index, SPRING));
  const motion = useAnimatedStyle(() => ({
    transform: [{translateX: place.get() * x}, {translateY: place.get() * y}],
  }));
  return <Animated.View style={[styles.pill, style, motion]} />;
}

const useStyles = themedStyles(({tones}) => ({
  pill: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: tones.accent.tint,
  },
}));
