import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ClockTime} from '../../domain/time';
import {Field} from '../common/Field';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {TimeField} from '../common/TimeField';

type Times = Record<'from' | 'to', ClockTime>;

type Props = {
  label: string;
  value: Times;
  onChange: (times: Times) => void;
  error?: string;
  trailing?: ReactNode;
};

export function TimeRangeFields({
  label,
  value: {from, to},
  onChange,
  error,
  trailing,
}: Props) {
  const {t} = useTranslation('rota');
  return (
    <Field label={label} error={error}>
      <Row>
        <TimeField
          label={t('range.start', {label})}
          hideLabel
          value={from}
          onChange={time => onChange({from: time, to})}
          style={styles.half}
        />
        <Text aria-hidden tone="muted">
          –
        </Text>
        <TimeField
          label={t('range.end', {label})}
          hideLabel
          value={to}
          isEnd
          onChange={time => onChange({from, to: time})}
          style={styles.half}
        />
        {trailing}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
