import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {useBottomInset} from '../../hooks/useContentPadding';

type Props = {children: ReactNode};

/** Floats in the corner above the tab bar. */
export function ActionDock({children}: Props) {
  const bottom = Math.max(useBottomInset(), spacing.md) + spacing.sm;
  return <View style={[styles.dock, {bottom}]}>{children}</View>;
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
