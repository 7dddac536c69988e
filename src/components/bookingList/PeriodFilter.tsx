import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ALL_DATES, periodsAround} from '../../domain/diary/listFilter';
import {formatDate} from '../../domain/format';
import type {DateRange} from '../../domain/time';
import {useToday} from '../../hooks/useNow';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {DateField} from '../common/DateField';
import {Row} from '../common/Row';
import {FilterChip} from './FilterChip';

const ENDS = ['from', 'to'] as const;

type Props = {value: DateRange; onChange: (dates: DateRange) => void};

export function PeriodFilter({value, onChange}: Props) {
  const {t} = useTranslation('bookingList', {keyPrefix: 'period'});
  const today = useToday();
  const periods = periodsAround(today);
  const chosen = periods.find(
    ({from, to}) => from === value.from && to === value.to,
  );
  const dateAt = (end: keyof DateRange) =>
    value[end] === ALL_DATES[end] ? undefined : value[end];
  const written = [...new Set(ENDS.map(dateAt))].map(date =>
    date
      ? formatDate(date, date.startsWith(today.slice(0, 4)) ? 'short' : 'date')
      : '…',
  );

  function moveEnd(end: keyof DateRange, date: string) {
    const moved = {from: value.from, to: value.to, [end]: date};
    onChange(moved.from <= moved.to ? moved : {from: date, to: date});
  }

  return (
    <FilterChip
      title={t('title')}
      icon="calendar-range"
      value={chosen ? t(chosen.name) : written.join(' – ')}>
      {close => (
        <>
          <ChipRow label={t('title')}>
            {periods.map(({name, ...dates}) => (
              <Chip
                key={name}
                label={t(name)}
                selected={name === chosen?.name}
                onPress={() => {
                  close();
                  onChange(dates);
                }}
              />
            ))}
          </ChipRow>
          <Row align="flex-start">
            {ENDS.map(end => (
              <DateField
                key={end}
                label={t(end)}
                dateStyle="date"
                today={today}
                value={dateAt(end)}
                style={styles.end}
                onChange={date => moveEnd(end, date)}
              />
            ))}
          </Row>
        </>
      )}
    </FilterChip>
  );
}

const styles = StyleSheet.create({end: {flex: 1}});
