import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {plannableDates} from '../../domain/schedule/planning';
import type {DateRange, LocalDate} from '../../domain/time';
import {useToday} from '../../hooks/useNow';
import {DateField} from '../common/DateField';
import {Field} from '../common/Field';
import {Row} from '../common/Row';

type Props = {
  value: DateRange;
  onChange: (range: DateRange) => void;
  error?: string;
};

export function DateRangeFields({value: {from, to}, onChange, error}: Props) {
  const {t} = useTranslation('rota');
  const today = useToday();
  const limits = plannableDates(today);
  const shared = {today, max: limits.to, style: styles.half};
  // A single day stays a single day when it is moved.
  const start = (date: LocalDate) =>
    onChange({from: date, to: from === to || to < date ? date : to});
  return (
    <Field label={t('range.firstDay')} hideLabel error={error}>
      <Row align="flex-start">
        <DateField
          {...shared}
          label={t('range.firstDay')}
          dateStyle="short"
          min={limits.from}
          value={from}
          onChange={start}
        />
        <DateField
          {...shared}
          label={t('range.lastDay')}
          dateStyle="short"
          min={from}
          value={to}
          onChange={date => onChange({from, to: date})}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
