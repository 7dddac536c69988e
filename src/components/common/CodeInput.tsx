import {range} from 'es-toolkit';
import {useState, type Ref} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {spacing, typeScale} from '../../config/tokens';
import {Field, type FieldProps} from './Field';
import {Text} from './Text';
import {useInputStyles} from './useInputStyles';

const LENGTH = 6;

type Props = FieldProps & {
  value: string;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
};

/** One real input lies over the boxes, so paste and autofill just work. */
export function CodeInput({
  value,
  onChange,
  onComplete,
  autoFocus,
  ref,
  ...field
}: Props) {
  const shared = useInputStyles();
  const [isFocused, setFocused] = useState(false);
  const cursor = Math.min(value.length, LENGTH - 1);

  function change(text: string) {
    const code = text.replace(/\D/g, '').slice(0, LENGTH);
    onChange(code);
    if (code.length === LENGTH && code !== value) {
      onComplete(code);
    }
  }

  return (
    <Field {...field}>
      <View style={styles.boxes}>
        {range(LENGTH).map(place => (
          <View
            key={place}
            aria-hidden
            style={[
              shared.frame,
              styles.box,
              !!field.error && shared.invalid,
              isFocused && place === cursor && shared.focused,
            ]}>
            <Text variant="figure" maxFontSizeMultiplier={1.5}>
              {value[place]}
            </Text>
          </View>
        ))}
        <TextInput
          ref={ref}
          aria-label={field.label}
          aria-invalid={!!field.error}
          autoComplete="one-time-code"
          autoFocus={autoFocus}
          caretHidden
          inputMode="numeric"
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  box: {
    width: 44,
    height: 52,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
  // iOS sends no touches to a view that is fully transparent.
  input: {
    opacity: 0.02,
    color: 'transparent',
    fontSize: typeScale.input.fontSize,
  },
});
