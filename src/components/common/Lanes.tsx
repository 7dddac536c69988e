import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {Row} from './Row';

type Props = {children?: ReactNode};

/** Side by side where there is room, and one under the other on a phone. */
export function Lanes({children}: Props) {
  return (
    <Row wrap gap="md" align="flex-start">
      {children}
    </Row>
  );
}

export function Lane({children}: Props) {
  return <View style={styles.lane}>{children}</View>;
}

const styles = StyleSheet.create({
  lane: {flexGrow: 1, flexShrink: 1, flexBasis: 310, gap: spacing.md},
});
