import {memo} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {formatWeekday} from '../../domain/format';
import {WEEKDAYS} from '../../domain/time';
import {Text} from './Text';

type Props = {variant: 'label' | 'caption'; style?: StyleProp<ViewStyle>};

/** The initials over a week's seven days. */
export const Weekdays = memo(function Weekdays({variant, style}: Props) {
  return (
    <View aria-hidden style={[styles.weekdays, style]}>
      {WEEKDAYS.map(weekday => (
        <Text
          key={weekday}
          variant={variant}
          tone="muted"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.weekday}>
          {formatWeekday(weekday, 'weekdayShort')}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  weekdays: {flexDirection: 'row'},
  weekday: {flex: 1},
});
