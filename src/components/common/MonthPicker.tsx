import {createContext, useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {spacing} from '../../config/tokens';
import {formatDate} from '../../domain/format';
import {addMonths, isWithin, monthOf, type LocalDate} from '../../domain/time';
import {DayButton} from './DayButton';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Text} from './Text';
import {Weekdays} from './Weekdays';

export type MonthPickerProps = {
  value: LocalDate | undefined;
  onChange: (date: LocalDate) => void;
  /** The salon's today, which may differ from the device's. */
  today: LocalDate;
  min?: LocalDate;
  max?: LocalDate;
  /** Puts a dot under a day. */
  isMarked?: (date: LocalDate) => boolean;
};

const GRID_THEME = {calendarBackground: 'transparent', weekVerticalMargin: 1};

// The library memoises its days, so they get what changes from a context.
const PickerContext = createContext<MonthPickerProps | null>(null);

export function MonthPicker(props: MonthPickerProps) {
  const {value, today, min, max} = props;
  const {t} = useTranslation();
  const [shown, setShown] = useState(
    value || (min && min > today ? min : today),
  );
  const month = monthOf(shown);
  return (
    <View>
      <Row gap="xs">
        <Text variant="heading" aria-live="polite" style={styles.month}>
          {formatDate(shown, 'month')}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('month.previous')}
          disabled={!!min && month <= monthOf(min)}
          onPress={() => setShown(addMonths(shown, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t('month.next')}
          disabled={!!max && month >= monthOf(max)}
          onPress={() => setShown(addMonths(shown, 1))}
        />
      </Row>
      <PickerContext value={props}>
        <Calendar
          key={month}
          initialDate={shown}
          firstDay={1}
          hideExtraDays
          customHeader={Head}
          dayComponent={Day}
          theme={GRID_THEME}
          style={styles.grid}
        />
      </PickerContext>
    </View>
  );
}

const Head = () => <Weekdays variant="label" style={styles.head} />;

function Day({date: day}: {date?: DateData}) {
  const picker = useContext(PickerContext);
  if (!picker || !day) {
    return null;
  }
  const date = day.dateString;
  const {value, today, min = date, max = date, isMarked, onChange} = picker;
  return (
    <DayButton
      date={date}
      selected={date === value}
      isToday={date === today}
      marked={isMarked?.(date)}
      disabled={!isWithin(date, {from: min, to: max})}
      onPress={() => onChange(date)}
    />
  );
}

const styles = StyleSheet.create({
  month: {flex: 1, paddingLeft: spacing.md},
  // Room for six weeks, so the arrows stay under the thumb from month to month.
  grid: {minHeight: 308, paddingLeft: 0, paddingRight: 0},
  head: {paddingVertical: spacing.sm},
});
