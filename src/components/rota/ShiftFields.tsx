import {useTranslation} from 'react-i18next';
import type {RefusalCode} from '../../domain/refusal';
import type {Shift} from '../../domain/schedule/planning';
import {
  MAX_BREAKS,
  shiftProblems,
  suggestedBreak,
} from '../../domain/schedule/shifts';
import {errorText} from '../../i18n/errorText';
import {Button} from '../common/Button';
import {IconButton} from '../common/IconButton';
import {TimeRangeFields} from './TimeRangeFields';

type Props = {
  shift: Shift;
  onTimes: (times: Pick<Shift, 'from' | 'to'>) => void;
  onBreaks: (breaks: Shift['breaks']) => void;
};

const sentence = (problem?: RefusalCode | null) =>
  problem ? errorText(problem) : undefined;

/** A working day's start, end and breaks, each with what is wrong with it. */
export function ShiftFields({shift, onTimes, onBreaks}: Props) {
  const {t} = useTranslation('rota', {keyPrefix: 'shift'});
  const {breaks} = shift;
  const problems = shiftProblems(shift);
  if (!shift.isWorking) return null;

  return (
    <>
      <TimeRangeFields
        label={t('hours')}
        value={shift}
        error={sentence(problems.to)}
        onChange={onTimes}
      />
      {breaks.map((pause, index) => {
        const label = t(breaks.length > 1 ? 'nthBreak' : 'break', {
          number: index + 1,
        });
        return (
          <TimeRangeFields
            key={index}
            label={label}
            value={pause}
            error={sentence(problems.breaks[index])}
            onChange={times =>
              onBreaks(breaks.map(each => (each === pause ? times : each)))
            }
            trailing={
              <IconButton
                icon="trash-can-outline"
                label={t('deleteBreak', {label})}
                onPress={() => onBreaks(breaks.filter(each => each !== pause))}
              />
            }
          />
        );
      })}
      {breaks.length < MAX_BREAKS && (
        <Button
          compact
          variant="secondary"
          icon="coffee-outline"
          label={t('addBreak')}
          onPress={() => onBreaks([...breaks, suggestedBreak(shift)])}
        />
      )}
    </>
  );
}
