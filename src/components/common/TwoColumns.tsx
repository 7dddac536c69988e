import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {useLayout} from '../../hooks/useLayout';

type Props = {first: ReactNode; second: ReactNode};

/** Side by side at the desk, one under the other on a phone. */
export function TwoColumns({first, second}: Props) {
  const {isDesk} = useLayout();
  const column = [styles.stack, isDesk && styles.half];
  return (
    <View style={isDesk ? styles.row : styles.stack}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xl},
  stack: {gap: spacing.md},
  half: {flex: 1},
});
