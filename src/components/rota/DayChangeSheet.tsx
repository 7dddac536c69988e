import {isEqual} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../../domain/format';
import type {RotaDay} from '../../domain/schedule/rotaWeek';
import {editableShift} from '../../domain/schedule/shifts';
import {useScheduleChange} from '../../hooks/team/useScheduleChange';
import {useAction} from '../../hooks/useAction';
import {teamActions} from '../../store/teamActions';
import {showSaved} from '../../utils/toast';
import {Banner} from '../common/Banner';
import {FormSheet} from '../common/FormSheet';
import {SwitchRow} from '../common/SwitchRow';
import {describeOpening} from './describe';
import {ShiftFields} from './ShiftFields';

type Props = {staffId: string; day: RotaDay; onClose: () => void};

export function DayChangeSheet({staffId, day, onClose}: Props) {
  const {t} = useTranslation('rota');
  const changeSchedule = useScheduleChange();
  const [initial] = useState(() => editableShift(day));
  const [shift, setShift] = useState(initial);
  const {date, exception} = day;

  const change = (write: () => Promise<unknown>) =>
    changeSchedule({staffId, from: date, to: date}, async () => {
      await write();
      showSaved();
      onClose();
    });
  const saving = useAction(() =>
    change(() => teamActions.setDayChange({staffId, date, ...shift})),
  );
  const restoring = useAction(() =>
    change(() => teamActions.deleteDayChange({staffId, date})),
  );

  return (
    <FormSheet
      title={t('day.change')}
      subtitle={formatDate(date)}
      form={{
        submit: saving.run,
        formState: {
          isDirty: !isEqual(shift, initial),
          isSubmitting: saving.isBusy,
        },
      }}
      deletion={
        day.isChanged ? {...restoring, label: t('day.restore')} : undefined
      }
      onClose={onClose}>
      {exception && (
        <Banner
          title={t('day.exception', {opening: describeOpening(exception)})}
          text={t('day.exceptionHint')}
        />
      )}
      <SwitchRow
        label={t('day.works')}
        value={shift.isWorking}
        onChange={isWorking => setShift({...shift, isWorking})}
      />
      <ShiftFields
        shift={shift}
        onTimes={times => setShift({...shift, ...times})}
        onBreaks={breaks => setShift({...shift, breaks})}
      />
    </FormSheet>
  );
}
