import {isEqual, upperFirst, xor} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatWeekday} from '../../domain/format';
import type {WorkingHours} from '../../domain/model/staff';
import {firstProblem} from '../../domain/schedule/shifts';
import {hoursFollowing} from '../../domain/team/members';
import {WEEKDAYS} from '../../domain/time';
import {useSalon} from '../../hooks/salon/useSalon';
import {Button} from '../common/Button';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {Field} from '../common/Field';
import {SegmentedControl} from '../common/SegmentedControl';
import {Sheet} from '../common/Sheet';
import {Text} from '../common/Text';
import {ShiftFields} from '../rota/ShiftFields';

const MODES = ['salon', 'own', 'off'] as const;

type Mode = (typeof MODES)[number];

type Props = {
  initial: WorkingHours;
  onDone: (day: WorkingHours, weekdays: number[]) => void;
  onClose: () => void;
};

function modeOf({followsSalon, isWorking}: WorkingHours): Mode {
  if (followsSalon) return 'salon';
  return isWorking ? 'own' : 'off';
}

export function WeekdaySheet({initial, onDone, onClose}: Props) {
  const {t} = useTranslation(['rota', 'common']);
  const [day, setDay] = useState(initial);
  const [others, setOthers] = useState<number[]>([]);
  const asSalon = hoursFollowing(useSalon().hours).find(
    ({weekday}) => weekday === day.weekday,
  );

  const setMode = (mode: Mode) =>
    setDay(
      mode === 'salon'
        ? {...day, ...asSalon, breaks: day.breaks}
        : {...day, followsSalon: false, isWorking: mode === 'own'},
    );

  return (
    <Sheet
      title={upperFirst(formatWeekday(day.weekday))}
      dirty={!isEqual(day, initial)}
      onClose={onClose}
      footer={
        <Button
          label={t('common:done')}
          disabled={!!firstProblem(day)}
          onPress={() => onDone(day, [day.weekday, ...others])}
        />
      }>
      <SegmentedControl
        label={t('hours.mode')}
        options={MODES.map(value => ({
          value,
          label: t(`hours.modes.${value}`),
        }))}
        value={modeOf(day)}
        onChange={setMode}
      />
      {day.followsSalon && (
        <Text variant="hint" tone="muted">
          {t(day.isWorking ? 'hours.followsHint' : 'hours.followsClosed')}
        </Text>
      )}
      <ShiftFields
        shift={day}
        onTimes={times => setDay({...day, ...times, followsSalon: false})}
        onBreaks={breaks => setDay({...day, breaks})}
      />
      <Field label={t('hours.alsoOn')}>
        <ChipRow label={t('hours.alsoOn')}>
          {WEEKDAYS.filter(weekday => weekday !== day.weekday).map(weekday => (
            <Chip
              key={weekday}
              multiple
              label={formatWeekday(weekday, 'weekdayShort')}
              aria-label={formatWeekday(weekday)}
              selected={others.includes(weekday)}
              onPress={() => setOthers(xor(others, [weekday]))}
            />
          ))}
        </ChipRow>
      </Field>
    </Sheet>
  );
}
