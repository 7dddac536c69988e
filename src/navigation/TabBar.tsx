import {
  type BottomTabBarProps,
  TabBarLayoutCallbackContext,
} from '@react-navigation/bottom-tabs';
import {useContext, useState} from 'react';
import {View} from 'react-native';
import {radii, shadows, sizes} from '../config/tokens';
import {useLayout} from '../hooks/useLayout';
import {themedStyles} from '../hooks/useTheme';
import {TabButtons} from './TabButtons';
import {TabPill} from './TabPill';

const INSET = 14;
const RIM = 5;

/** Empty at desk width, where the rail has the tabs and screens keep no room. */
export function TabBar(props: BottomTabBarProps) {
  const styles = useStyles();
  const {isDesk} = useLayout();
  const reportLayout = useContext(TabBarLayoutCallbackContext);
  return (
    <View
      onLayout={event => reportLayout?.(event.nativeEvent.layout)}
      style={styles.dock}>
      {!isDesk && <Capsule {...props} />}
    </View>
  );
}

function Capsule({state, insets, navigation}: BottomTabBarProps) {
  const styles = useStyles();
  const [innerWidth, setInnerWidth] = useState(0);
  const width = innerWidth / state.routes.length;
  return (
    <View
      role="navigation"
      style={[styles.capsule, {marginBottom: Math.max(insets.bottom, INSET)}]}>
      <TabPill
        index={state.index}
        step={{x: width, y: 0}}
        style={[styles.pill, {width}]}
      />
      <View
        role="tablist"
        onLayout={event => setInnerWidth(event.nativeEvent.layout.width)}
        style={styles.tabs}>
        <TabButtons
          shape="stacked"
          openIndex={state.index}
          onOpen={name => navigation.navigate(name, undefined, {merge: true})}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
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
  tabs: {flex: 1, flexDirection: 'row'},
  pill: {top: RIM, bottom: RIM, left: RIM},
}));
