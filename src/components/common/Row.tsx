import {mapValues} from 'es-toolkit';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../../config/tokens';

type Props = ViewProps & {
  gap?: keyof typeof gaps;
  align?: keyof typeof across;
  justify?: keyof typeof along;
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
  return (
    <View
      style={[
        styles.row,
        gaps[gap],
        across[align],
        justify && along[justify],
        wrap && styles.wrap,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});

const gaps = StyleSheet.create(mapValues(spacing, gap => ({gap})));

const across = StyleSheet.create({
  baseline: {alignItems: 'baseline'},
  center: {alignItems: 'center'},
  'flex-start': {alignItems: 'flex-start'},
  stretch: {alignItems: 'stretch'},
});

const along = StyleSheet.create({
  center: {justifyContent: 'center'},
  'flex-end': {justifyContent: 'flex-end'},
  'space-between': {justifyContent: 'space-between'},
});
