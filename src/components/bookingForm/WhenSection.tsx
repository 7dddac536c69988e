import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {BookingFormState} from '../../hooks/bookingForm/useBookingForm';
import {useToday} from '../../hooks/useNow';
import {Card} from '../common/Card';
import {DateField} from '../common/DateField';
import {Row} from '../common/Row';
import {Section} from '../common/Section';
import {SwitchRow} from '../common/SwitchRow';
import {TimeField} from '../common/TimeField';
import {useFormField} from '../common/useFormField';
import {FreeTimeChips} from './FreeTimeChips';

type Props = {form: BookingFormState; offersTimes: boolean};

export function WhenSection({form, offersTimes}: Props) {
  const {t} = useTranslation('bookingForm');
  const today = useToday();
  const date = useFormField(form.control, 'date');
  const time = useFormField(form.control, 'time');
  // Apart from the date, so that the chips stay put when one is tapped.
  const [searchedFrom, setSearchedFrom] = useState(date.value);
  return (
    <Section title={t('when.title')}>
      <Card>
        <Row align="flex-start">
          <DateField
            label={t('when.date')}
            dateStyle="day"
            today={today}
            value={date.value}
            error={date.error}
            onChange={day => {
              date.onChange(day);
              setSearchedFrom(day);
            }}
            style={styles.date}
          />
          <TimeField
            label={t('when.time')}
            value={time.value ?? undefined}
            error={time.error && !time.value ? t('when.missing') : time.error}
            onChange={time.onChange}
            style={styles.time}
          />
        </Row>
        {offersTimes && (
          <FreeTimeChips
            form={form}
            from={searchedFrom}
            onPick={(day, start) => {
              date.onChange(day);
              time.onChange(start);
            }}
          />
        )}
        {form.isMoved && form.draft.notify && form.texting === 'possible' && (
          <SwitchRow
            label={t('more.tell')}
            hint={t('more.tellHint')}
            value={form.tellsOfMove}
            onChange={form.setTellsOfMove}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({date: {flex: 5}, time: {flex: 3}});
