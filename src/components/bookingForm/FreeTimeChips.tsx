import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {suggestedStarts} from '../../domain/calendar/suggestions';
import {formatDate, formatTime} from '../../domain/format';
import {
  type ClockTime,
  daysBetween,
  type LocalDate,
  toClockTime,
} from '../../domain/time';
import {useFreeTimes} from '../../hooks/booking/useFreeTimes';
import type {BookingFormState} from '../../hooks/bookingForm/useBookingForm';
import {useToday} from '../../hooks/useNow';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {Text} from '../common/Text';

const DAYS_SHOWN = 3;

type Props = {
  form: BookingFormState;
  from: LocalDate;
  onPick: (date: LocalDate, time: ClockTime) => void;
};

export function FreeTimeChips({form, from, onPick}: Props) {
  const {t} = useTranslation(['bookingForm', 'common']);
  const today = useToday();
  const {draft} = form;
  const member = useDeferredValue(form.member);
  const lines = useDeferredValue(form.lines);
  const {days, isLoading, failure} = useFreeTimes({
    member,
    lines,
    from,
    exceptId: draft.id,
  });
  const nameOf = (date: LocalDate) =>
    [t('common:today'), t('common:tomorrow')][daysBetween(today, date)] ??
    formatDate(date, 'day');

  if (days.length === 0) {
    const whyNone = t(
      lines.length === 0 ? 'when.needsServices' : 'when.noRoom',
    );
    return (
      <Text variant="hint" tone="muted">
        {isLoading ? t('common:loading') : (failure ?? whyNone)}
      </Text>
    );
  }
  return (
    <>
      <Text variant="strong" level={3}>
        {t('when.free')}
      </Text>
      {days.slice(0, DAYS_SHOWN).map(({date, minutes}) => (
        <View key={date}>
          <Text variant="label" tone="muted">
            {nameOf(date)}
          </Text>
          <ChipRow scroll label={t('when.freeOn', {day: nameOf(date)})}>
            {suggestedStarts(minutes)
              .map(toClockTime)
              .map(time => (
                <Chip
                  key={time}
                  label={formatTime(time)}
                  selected={date === draft.date && time === draft.time}
                  onPress={() => onPick(date, time)}
                />
              ))}
          </ChipRow>
        </View>
      ))}
    </>
  );
}
