import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../../config/tokens';
import {Button, type Action} from './Button';
import {Row} from './Row';
import {Tag} from './Tag';
import {Text} from './Text';

type Props = {
  title: string;
  hint?: string;
  count?: number;
  action?: Action;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function Section({title, hint, count, action, children, style}: Props) {
  return (
    <View role="group" aria-label={title} style={[styles.section, style]}>
      <View style={styles.head}>
        <Row>
          <Text variant="heading" level={2} style={styles.title}>
            {title}
          </Text>
          {count !== undefined && <Tag label={String(count)} />}
          {action && (
            <Button {...action} variant="quiet" style={styles.action} />
          )}
        </Row>
        {hint ? (
          <Text variant="hint" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md},
  head: {gap: 2, paddingTop: spacing.xs},
  title: {flexShrink: 1},
  // The target overhangs the line, so headings are as high with it as without.
  action: {marginLeft: 'auto', marginRight: -spacing.sm, marginVertical: -11},
});
