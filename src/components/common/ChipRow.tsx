import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {useLayout} from '../../hooks/useLayout';

type Props = {
  /** The group's name for screen readers. */
  label: string;
  /** One line that scrolls out over the gutters. A desk has room to wrap. */
  scroll?: boolean;
  children: ReactNode;
};

export function ChipRow({label, scroll, children}: Props) {
  const {isDesk} = useLayout();
  if (!scroll || isDesk) {
    return (
      <View role="group" aria-label={label} style={styles.wrapping}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.line}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  line: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
