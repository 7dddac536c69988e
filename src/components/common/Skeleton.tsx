import {range} from 'es-toolkit';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {radii, spacing} from '../../config/tokens';
import {themedStyles} from '../../hooks/useTheme';
import {Row} from './Row';

type Props = {rows?: number};

export function Skeleton({rows = 3}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, {duration: 800}), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('loading')}
      style={[styles.list, pulse]}>
      {range(rows).map(row => (
        <Row key={row} gap="md" style={styles.card}>
          <View style={[styles.bone, styles.disc]} />
          <View style={styles.lines}>
            <View style={[styles.bone, styles.title]} />
            <View style={[styles.bone, styles.hint]} />
          </View>
        </Row>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  list: {gap: spacing.md},
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  lines: {flex: 1, gap: spacing.sm},
  bone: {borderRadius: radii.pill, backgroundColor: colors.border},
  disc: {width: 40, height: 40},
  title: {width: '45%', height: 14},
  hint: {width: '75%', height: 10},
}));
