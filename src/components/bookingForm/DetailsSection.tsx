import {useTranslation} from 'react-i18next';
import type {BookingFormState} from '../../hooks/bookingForm/useBookingForm';
import {Card} from '../common/Card';
import {Divider} from '../common/Divider';
import {FormTextField} from '../common/FormTextField';
import {Section} from '../common/Section';
import {SwitchRow} from '../common/SwitchRow';
import {useFormField} from '../common/useFormField';
import {RepeatFields} from './RepeatFields';

type Props = {form: BookingFormState};

export function DetailsSection({form}: Props) {
  const {control, draft, opened, texting} = form;
  const {t} = useTranslation('bookingForm');
  const notify = useFormField(control, 'notify');
  return (
    <Section title={t('more.title')}>
      <Card>
        {!opened && !draft.walkIn && (
          <>
            <RepeatFields form={form} />
            <Divider />
          </>
        )}
        {texting && (
          <SwitchRow
            label={t('more.notify')}
            hint={t(`more.texting.${texting}`)}
            disabled={texting !== 'possible'}
            value={notify.value && texting === 'possible'}
            onChange={notify.onChange}
          />
        )}
        <FormTextField
          control={control}
          name="note"
          label={t('more.note')}
          multiline
        />
      </Card>
    </Section>
  );
}
