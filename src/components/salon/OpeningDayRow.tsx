import {upperFirst} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatWeekday} from '../../domain/format';
import type {OpeningHours} from '../../domain/model/salon';
import {openingDayInput} from '../../domain/operations/openingHours';
import {useLayout} from '../../hooks/useLayout';
import {errorText} from '../../i18n/errorText';
import {CheckRow} from '../common/CheckRow';
import {Field} from '../common/Field';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {TimeField} from '../common/TimeField';

/** On a narrower phone, Csütörtök would push its times onto the next line. */
const FULL_NAMES_WIDTH = 390;

type Props = {day: OpeningHours; onChange: (day: OpeningHours) => void};

export function OpeningDayRow({day, onChange}: Props) {
  const {t} = useTranslation(['salon', 'common']);
  const name = upperFirst(formatWeekday(day.weekday));
  const isNarrow = useLayout().width < FULL_NAMES_WIDTH;
  const problem = openingDayInput.safeParse(day).error?.issues[0];
  return (
    <Field label={name} hideLabel error={problem && errorText(problem.message)}>
      <Row wrap gap="xs">
        <View style={[styles.name, isNarrow && styles.shortName]}>
          <CheckRow
            label={isNarrow ? formatWeekday(day.weekday, 'weekdayShort') : name}
            checked={day.isOpen}
            onChange={isOpen => onChange({...day, isOpen})}
          />
        </View>
        {day.isOpen ? (
          <Row gap="xs">
            <TimeField
              label={t('hours.from', {day: name})}
              hideLabel
              value={day.from}
              onChange={from => onChange({...day, from})}
              style={styles.time}
            />
            <TimeField
              label={t('hours.to', {day: name})}
              hideLabel
              value={day.to}
              isEnd
              onChange={to => onChange({...day, to})}
              style={styles.time}
            />
          </Row>
        ) : (
          <Text tone="muted" align="center" style={styles.time}>
            {t('common:closed')}
          </Text>
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  name: {flexGrow: 1, flexBasis: 116},
  shortName: {flexBasis: 64},
  time: {minWidth: 100},
});
