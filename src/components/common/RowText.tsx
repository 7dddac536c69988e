import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, type TextTone} from './Text';

type Props = {
  title: string;
  hint?: string;
  variant?: 'item' | 'heading';
  tone?: TextTone;
};

/** The title and hint that fill the middle of a row. */
export const RowText = memo(function RowText({
  title,
  hint,
  variant = 'item',
  tone,
}: Props) {
  return (
    <View style={styles.text}>
      <Text variant={variant} tone={tone}>
        {title}
      </Text>
      {hint ? (
        <Text variant="hint" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  text: {flex: 1, gap: 2},
});
