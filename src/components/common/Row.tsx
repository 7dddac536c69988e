import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {spacing} from '../../config/tokens';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
};

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  style,
  ...rest
}: Props) {
  const layout = {
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <View style={[styles.row, wrap && styles.wrap, layout, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
