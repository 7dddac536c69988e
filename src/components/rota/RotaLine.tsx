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
  line: {padding: spacing.sm},
  deskLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  deskLead: {width: 270},
  days: {flexDirection: 'row', gap: 3},
  deskDays: {flex: 1, gap: 6},
});
