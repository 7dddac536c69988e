import {TabBarLayoutContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../config/tokens';

/** How much of the screen's foot the tab bar or the home bar covers. */
export function useBottomInset() {
  const tabBarHeight = useContext(TabBarLayoutContext)?.height ?? 0;
  return Math.max(tabBarHeight, useSafeAreaInsets().bottom);
}

/** Gutters for scrolling content, whose end clears all that floats over it. */
export function useContentPadding({hasFab = false} = {}) {
  const fabRoom = hasFab ? sizes.fab + spacing.md : 0;
  return {
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: useBottomInset() + fabRoom + spacing.lg,
  };
}
