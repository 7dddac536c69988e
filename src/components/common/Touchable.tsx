import {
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
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});
