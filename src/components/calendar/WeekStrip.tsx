import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {formatWeekday} from '../../domain/format';
import {addDays, type LocalDate, mondayOf, WEEKDAYS} from '../../domain/time';
import {useIsBooked} from '../../hooks/booking/useIsBooked';
import type {CalendarPage} from '../../hooks/calendar/useCalendar';
import {DayButton} from '../common/DayButton';
import {Text} from '../common/Text';

const SWIPE = 32;
const INITIALS = WEEKDAYS.map(weekday =>
  formatWeekday(weekday, 'weekdayShort'),
);

type Props = {page: CalendarPage; onPick: (date: LocalDate) => void};

export function WeekStrip({page: {date, today, member}, onPick}: Props) {
  const {t} = useTranslation('calendar');
  const isBooked = useIsBooked(member?.id);
  const monday = mondayOf(date);
  const swipe = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-SWIPE, SWIPE],
    onDeactivate: ({translationX, canceled}) => {
      if (!canceled) onPick(addDays(date, -7 * Math.sign(translationX)));
    },
  });
  return (
    <GestureDetector gesture={swipe}>
      <View role="radiogroup" aria-label={t('weekDays')} style={styles.strip}>
        {INITIALS.map((initial, index) => {
          const day = addDays(monday, index);
          return (
            <View key={day} style={styles.day}>
              <Text
                aria-hidden
                variant="caption"
                tone="muted"
                maxFontSizeMultiplier={1.4}>
                {initial}
              </Text>
              <DayButton
                date={day}
                selected={day === date}
                isToday={day === today}
                marked={isBooked(day)}
                onPress={() => onPick(day)}
              />
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', justifyContent: 'space-around'},
  day: {alignItems: 'center'},
});
