import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radii, type ToneName} from '../../config/tokens';
import {useTheme} from '../../hooks/useTheme';
import {Text} from './Text';

const MAX_COUNT = 99;

type Props = {count: number; tone?: ToneName; style?: StyleProp<ViewStyle>};

export function Badge({count, tone = 'danger', style}: Props) {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <View style={[styles.badge, {backgroundColor}, style]}>
      <Text variant="caption" tone="onFill" maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
  },
});
