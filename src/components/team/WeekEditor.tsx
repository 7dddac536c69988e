import {compact, upperFirst} from 'es-toolkit';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../config/tokens';
import {formatSpan, formatWeekday} from '../../domain/format';
import type {WorkingHours} from '../../domain/model/staff';
import {firstProblem} from '../../domain/schedule/shifts';
import {fromMonday} from '../../domain/setup/openingWeek';
import {errorText} from '../../i18n/errorText';
import {Card} from '../common/Card';
import {Divider} from '../common/Divider';
import {Field} from '../common/Field';
import {ListRow} from '../common/ListRow';
import {describeBreaks} from '../rota/describe';
import {WeekdaySheet} from './WeekdaySheet';

type Props = {week: WorkingHours[]; onChange: (week: WorkingHours[]) => void};

function DayRow({day, onPress}: {day: WorkingHours; onPress: () => void}) {
  const {t} = useTranslation('rota');
  const title = upperFirst(formatWeekday(day.weekday));
  const problem = firstProblem(day);
  const hints = compact([
    day.followsSalon && t('hours.follows'),
    day.isWorking && describeBreaks(day.breaks),
  ]);
  return (
    <Field label={title} hideLabel error={problem && errorText(problem)}>
      <ListRow
        title={title}
        hint={hints.join('\n')}
        value={day.isWorking ? formatSpan(day) : t('dayOff')}
        onPress={onPress}
      />
    </Field>
  );
}

export function WeekEditor({week, onChange}: Props) {
  const [edited, setEdited] = useState<WorkingHours>();

  function apply(hours: WorkingHours, weekdays: number[]) {
    setEdited(undefined);
    onChange(
      week.map(day =>
        weekdays.includes(day.weekday) ? {...hours, weekday: day.weekday} : day,
      ),
    );
  }

  return (
    <Card contentStyle={styles.days}>
      {fromMonday(week).map((day, index) => (
        <Fragment key={day.weekday}>
          {index > 0 && <Divider />}
          <DayRow day={day} onPress={() => setEdited(day)} />
        </Fragment>
      ))}
      {edited && (
        <WeekdaySheet
          initial={edited}
          onDone={apply}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  days: {gap: spacing.sm, paddingVertical: spacing.md},
});
