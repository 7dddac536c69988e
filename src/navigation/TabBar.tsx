import {
  type BottomTabBarProps,
  TabBarLayoutCallbackContext,
} from '@react-navigation/bottom-tabs';
import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import {Mark} from '../components/brand/Mark';
import {Text} from '../components/common/Text';
import {radii, shadows, sizes, spacing} from '../config/tokens';
import {useLayout} from '../hooks/useLayout';
import {themedStyles} from '../hooks/useTheme';
import {TabButtons} from './TabButtons';

const INSET = 14;
const RIM = 5;
const SPRING = {damping: 22, stiffness: 260, mass: 0.9};

/** The navigator must set `tabBarPosition` to `left` at desk width. */
export function TabBar(props: BottomTabBarProps) {
  return useLayout().isDesk ? <Rail {...props} /> : <Capsule {...props} />;
}

function usePillMotion(index: number, step: {x: number; y: number}) {
  const {x, y} = step;
  const place = useDerivedValue(() => withSpring(index, SPRING));
  return useAnimatedStyle(() => ({
    transform: [{translateX: place.get() * x}, {translateY: place.get() * y}],
  }));
}

function Capsule(props: BottomTabBarProps) {
  const {state, insets} = props;
  const styles = useStyles();
  const reportLayout = useContext(TabBarLayoutCallbackContext);
  const [innerWidth, setInnerWidth] = useState(0);
  const width = innerWidth / state.routes.length;
  const motion = usePillMotion(state.index, {x: width, y: 0});
  return (
    <View
      role="navigation"
      onLayout={event => reportLayout?.(event.nativeEvent.layout)}
      style={[styles.dock, {paddingBottom: Math.max(insets.bottom, INSET)}]}>
      <View style={styles.capsule}>
        <Animated.View
          style={[styles.pill, styles.capsulePill, {width}, motion]}
        />
        <View
          role="tablist"
          onLayout={event => setInnerWidth(event.nativeEvent.layout.width)}
          style={styles.capsuleTabs}>
          <TabButtons {...props} shape="stacked" />
        </View>
      </View>
    </View>
  );
}

function Rail(props: BottomTabBarProps) {
  const {state, insets} = props;
  const {t} = useTranslation('shell');
  const styles = useStyles();
  const motion = usePillMotion(state.index, {
    x: 0,
    y: sizes.input + spacing.xs,
  });
  return (
    <View
      role="navigation"
      style={[styles.rail, {paddingTop: insets.top, marginLeft: insets.left}]}>
      <View style={styles.brand}>
        <Mark size={32} />
        <Text variant="figure" tone="accent">
          {t('appName')}
        </Text>
      </View>
      <View role="tablist" aria-orientation="vertical" style={styles.railTabs}>
        <Animated.View style={[styles.pill, styles.railPill, motion]} />
        <TabButtons {...props} shape="inline" />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors, tones}) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: INSET,
    pointerEvents: 'box-none',
  },
  capsule: {
    width: '100%',
    maxWidth: 520,
    height: sizes.tabBar,
    padding: RIM,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
    boxShadow: `0 0 0 1px ${colors.border}, ${shadows.floating}`,
  },
  capsuleTabs: {flex: 1, flexDirection: 'row'},
  pill: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: tones.accent.tint,
  },
  capsulePill: {top: RIM, bottom: RIM, left: RIM},
  rail: {
    width: 208,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  brand: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  railTabs: {gap: spacing.xs},
  railPill: {top: 0, left: 0, right: 0, height: sizes.input},
}));
