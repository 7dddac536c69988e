import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

export type FieldProps = {
  label: string;
  /** Keeps the label for screen readers only, as in a grid of fields. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

type Props = FieldProps & {children: ReactNode};

/** A label above any control, and its hint or error below. */
export function Field({label, hideLabel, hint, error, style, children}: Props) {
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
          <Icon name="alert-circle-outline" size={17} tone="danger" />
          <Text variant="hint" tone="danger" style={styles.error}>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="hint" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  error: {flexShrink: 1},
});
