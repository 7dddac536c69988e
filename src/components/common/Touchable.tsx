import type {KeyboardEvent} from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button that shows a press. */
export function Touchable({
  style,
  disabled,
  onPress,
  role = 'button',
  ...rest
}: Props) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({pressed}) => [
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...(role !== 'button' && !disabled && pressOnSpace(onPress))}
      {...rest}
    />
  );
}

/** In a browser, Space presses buttons only; choices should take it too. */
function pressOnSpace(onPress?: () => void) {
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key === ' ') {
      event.preventDefault();
      onPress?.();
    }
  };
  return Platform.select({web: {onKeyDown}});
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});
