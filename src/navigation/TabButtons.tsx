import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet} from 'react-native';
import {Text} from '../components/common/Text';
import {Touchable} from '../components/common/Touchable';
import {radii, sizes, spacing} from '../config/tokens';
import {useTheme} from '../hooks/useTheme';

type Props = BottomTabBarProps & {shape: 'stacked' | 'inline'};

export function TabButtons({state, descriptors, navigation, shape}: Props) {
  const {colors, tones} = useTheme();
  const isStacked = shape === 'stacked';

  return state.routes.map((route, index) => {
    const {title, tabBarIcon} = descriptors[route.key]?.options ?? {};
    const focused = index === state.index;
    const color = focused ? tones.accent.text : colors.muted;

    function open() {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!focused && !event.defaultPrevented) {
        navigation.navigate(route.name, route.params);
      }
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={focused}
        onPress={open}
        style={[styles.tab, styles[shape]]}>
        {tabBarIcon?.({focused, color, size: 24})}
        <Text
          variant={isStacked ? 'caption' : 'item'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={[isStacked && styles.smallLabel, {color}]}>
          {title}
        </Text>
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  tab: {alignItems: 'center', borderRadius: radii.pill},
  stacked: {flex: 1, justifyContent: 'center'},
  inline: {
    height: sizes.input,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  smallLabel: {fontWeight: '600', letterSpacing: -0.2},
});
