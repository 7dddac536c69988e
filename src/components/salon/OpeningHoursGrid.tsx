import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../config/tokens';
import {formatSpan} from '../../domain/format';
import type {OpeningHours} from '../../domain/model/salon';
import type {InputOf} from '../../domain/operations';
import {USUAL_TIMES} from '../../domain/operations/openingHours';
import {fromMonday, haveSameTimes} from '../../domain/setup/openingWeek';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {OpeningDayRow} from './OpeningDayRow';

type Props = {
  value: InputOf<'salon.setHours'>['hours'];
  onChange: (hours: OpeningHours[]) => void;
};

export function OpeningHoursGrid({value, onChange}: Props) {
  const {t} = useTranslation('salon');
  const [lastEdited, setLastEdited] = useState<number>();
  const days = value.map(({from, to, ...day}) => ({
    ...day,
    from: from ?? USUAL_TIMES.from,
    to: to ?? USUAL_TIMES.to,
  }));

  function change(changed: OpeningHours) {
    setLastEdited(changed.weekday);
    onChange(
      days.map(day => (day.weekday === changed.weekday ? changed : day)),
    );
  }

  const copyToAll = ({from, to}: OpeningHours) =>
    onChange(days.map(day => ({...day, from, to})));

  const isWorthCopying = (day: OpeningHours) =>
    day.weekday === lastEdited &&
    day.isOpen &&
    day.from < day.to &&
    days.some(other => other.isOpen && !haveSameTimes(other, day));

  return (
    <Card contentStyle={styles.grid}>
      {fromMonday(days).flatMap(day => [
        <OpeningDayRow key={day.weekday} day={day} onChange={change} />,
        isWorthCopying(day) && (
          <Button
            key="copy"
            compact
            variant="secondary"
            icon="content-copy"
            label={t('hours.copyToAll', {span: formatSpan(day)})}
            onPress={() => copyToAll(day)}
          />
        ),
      ])}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {gap: spacing.sm},
});
