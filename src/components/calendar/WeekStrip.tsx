import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  type PanGestureDeactivateEvent,
  usePanGesture,
} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import {addDays, datesIn, type LocalDate, weekAround} from '../../domain/time';
import {useIsBooked} from '../../hooks/booking/useIsBooked';
import type {CalendarPage} from '../../hooks/calendar/useCalendar';
import {DayButton} from '../common/DayButton';
import {Weekdays} from '../common/Weekdays';

const SWIPE = 32;

type Props = {page: CalendarPage; onPick: (date: LocalDate) => void};

export function WeekStrip({page: {date, today, member}, onPick}: Props) {
  const {t} = useTranslation('calendar');
  const isBooked = useIsBooked(member?.id);
  const onDeactivate = useLatestCallback(
    ({translationX, canceled}: PanGestureDeactivateEvent) => {
      if (!canceled) onPick(addDays(date, -7 * Math.sign(translationX)));
    },
  );
  const swipe = usePanGesture(
    useMemo(
      () => ({
        disableReanimated: true,
        activeOffsetX: [-SWIPE, SWIPE],
        onDeactivate,
      }),
      [onDeactivate],
    ),
  );
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false}>
        <Weekdays variant="caption" />
        <View role="radiogroup" aria-label={t('weekDays')} style={styles.days}>
          {datesIn(weekAround(date)).map((day, index) => (
            <DayButton
              key={index}
              date={day}
              selected={day === date}
              isToday={day === today}
              marked={isBooked(day)}
              onPress={() => onPick(day)}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  days: {flexDirection: 'row', justifyContent: 'space-around'},
});
