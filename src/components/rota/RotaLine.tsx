import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {useLayout} from '../../hooks/useLayout';
import {Card} from '../common/Card';

type Props = {lead: ReactNode; children: ReactNode};

/** Seven equal columns under, or at the desk beside, what they belong to. */
export function RotaLine({lead, children}: Props) {
  const {isDesk} = useLayout();
  return (
    <Card
      compact
      tone="neutral"
      contentStyle={[styles.line, isDesk && styles.deskLine]}>
      <View style={isDesk && styles.deskLead}>{lead}</View>
      <View style={[styles.days, isDesk && styles.deskDays]}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Leaves each day 44 points on a phone that is 360 wide.
  line: {paddingVertical: spacing.sm, paddingHorizontal: spacing.xs},
  deskLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  deskLead: {width: '27%'},
  days: {flexDirection: 'row', gap: 2},
  deskDays: {flex: 1, gap: 6, marginRight: spacing.xs},
});
