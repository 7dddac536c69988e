import {useTranslation} from 'react-i18next';
import {
  MAX_OCCURRENCES,
  occurrencesOf,
  type RecurrenceRule,
} from '../../domain/bookings/recurrence';
import {formatDate} from '../../domain/format';
import type {LocalDate} from '../../domain/time';
import type {BookingFormState} from '../../hooks/bookingForm/useBookingForm';
import {useToday} from '../../hooks/useNow';
import {errorText} from '../../i18n/errorText';
import {Banner} from '../common/Banner';
import {DateField} from '../common/DateField';
import {SegmentedControl} from '../common/SegmentedControl';
import {Stepper} from '../common/Stepper';
import {SwitchRow} from '../common/SwitchRow';
import {useFormField} from '../common/useFormField';

const USUAL_RULE: RecurrenceRule = {intervalWeeks: 1, count: 4};
const WEEKS_IN_YEAR = 52;

type Props = {form: BookingFormState};

export function RepeatFields({form: {control, draft}}: Props) {
  const {t} = useTranslation('bookingForm');
  const {value: rule, onChange} = useFormField(control, 'recurrence');
  return (
    <>
      <SwitchRow
        label={t('repeat.label')}
        value={rule !== null}
        onChange={isOn => onChange(isOn ? USUAL_RULE : null)}
      />
      {rule && (
        <RuleFields first={draft.date} rule={rule} onChange={onChange} />
      )}
    </>
  );
}

type RuleProps = {
  first: LocalDate;
  rule: RecurrenceRule;
  onChange: (rule: RecurrenceRule) => void;
};

function RuleFields({first, rule, onChange}: RuleProps) {
  const {t} = useTranslation('bookingForm');
  const today = useToday();
  const {intervalWeeks, until} = rule;
  const {dates, truncated} = occurrencesOf(first, rule);
  const last = dates.at(-1);
  const count = Math.max(2, dates.length);
  return (
    <>
      <Stepper
        label={t('repeat.interval')}
        value={intervalWeeks}
        min={1}
        max={WEEKS_IN_YEAR}
        format={number =>
          number === 1 ? t('repeat.weekly') : t('repeat.everyWeeks', {number})
        }
        onChange={weeks => onChange({...rule, intervalWeeks: weeks})}
      />
      <SegmentedControl
        label={t('repeat.end')}
        options={[
          {value: 'count', label: t('repeat.byCount')},
          {value: 'until', label: t('repeat.byDate')},
        ]}
        value={until ? 'until' : 'count'}
        onChange={end =>
          onChange(
            end === 'count'
              ? {intervalWeeks, count}
              : {intervalWeeks, until: last ?? first},
          )
        }
      />
      {until ? (
        <DateField
          label={t('repeat.until')}
          today={today}
          min={first}
          value={until}
          error={last ? undefined : errorText('series_ends_early')}
          onChange={day => onChange({intervalWeeks, until: day})}
        />
      ) : (
        <Stepper
          label={t('repeat.count')}
          value={count}
          min={2}
          max={MAX_OCCURRENCES}
          onChange={times => onChange({intervalWeeks, count: times})}
        />
      )}
      {last ? (
        <Banner
          icon="repeat"
          tone={truncated ? 'warning' : 'info'}
          title={t('repeat.summary', {
            number: dates.length,
            date: formatDate(last, 'date'),
          })}
          text={
            truncated
              ? t('repeat.truncated', {number: MAX_OCCURRENCES})
              : undefined
          }
        />
      ) : null}
    </>
  );
}
