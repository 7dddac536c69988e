import {type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import type {IconName} from '../../types/icon';
import {Field, type FieldProps} from './Field';
import {Icon} from './Icon';
import {Text} from './Text';
import {useInputStyles} from './useInputStyles';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    icon?: IconName;
    /** A unit after the text, such as Ft. */
    suffix?: string;
    /** Called on Enter, unless the field has several lines. */
    onSubmit?: () => void;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  icon,
  suffix,
  onSubmit,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const {colors, scheme} = useTheme();
  const shared = useInputStyles();
  const [isFocused, setFocused] = useState(false);
  const focusStyle = error ? shared.focusedInvalid : shared.focused;
  return (
    <Field {...{label, hideLabel, hint, error, style}}>
      <View
        style={[
          shared.frame,
          !!error && shared.invalid,
          isFocused && focusStyle,
        ]}>
        {icon && <Icon name={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.placeholder}
          onSubmitEditing={() => onSubmit?.()}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[shared.input, input.multiline && styles.multiline]}
          {...input}
        />
        {suffix ? (
          <Text variant="strong" tone="muted">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {minHeight: 96, textAlignVertical: 'top'},
});
