import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, sizes} from '../../config/tokens';
import {formatDate} from '../../domain/format';
import {calendarDay, type LocalDate} from '../../domain/time';
import {themedStyles} from '../../hooks/useTheme';
import {memoControl} from './memoControl';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  date: LocalDate;
  selected: boolean;
  isToday: boolean;
  marked?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export const DayButton = memoControl(function DayButton({
  date,
  selected,
  isToday,
  marked,
  ...rest
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const name = formatDate(date);
  const restingTone = isToday ? 'accent' : 'default';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={isToday ? t('month.today', {date: name}) : name}
      style={[styles.day, isToday && styles.today, selected && styles.selected]}
      {...rest}>
      <Text
        variant={selected || isToday ? 'heading' : 'input'}
        tone={selected ? 'onFill' : restingTone}
        maxFontSizeMultiplier={1.4}>
        {calendarDay(date).date()}
      </Text>
      {marked && <View style={[styles.dot, selected && styles.selectedDot]} />}
    </Touchable>
  );
});

const useStyles = themedStyles(({colors, tones}) => ({
  day: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: {backgroundColor: tones.accent.tint},
  selected: {backgroundColor: tones.accent.fill},
  dot: {
    position: 'absolute',
    bottom: 5,
    width: 5,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: tones.accent.fill,
  },
  selectedDot: {backgroundColor: colors.onFill},
}));
