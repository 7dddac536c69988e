import {isEqual, pickBy} from 'es-toolkit';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../components/common/Card';
import {FormScreen} from '../components/common/FormScreen';
import {RadioList} from '../components/common/RadioList';
import {Section} from '../components/common/Section';
import {useFormField} from '../components/common/useFormField';
import {
  formatDays,
  formatLeadTime,
  USUAL_DEADLINES,
  USUAL_HORIZONS,
  USUAL_NOTICES,
} from '../components/settings/leadTimes';
import {LimitField} from '../components/settings/LimitField';
import {ReminderField} from '../components/settings/ReminderField';
import {formatDate} from '../domain/format';
import {settingsInput} from '../domain/operations/settings';
import {addDays} from '../domain/time';
import {useSalon} from '../hooks/salon/useSalon';
import {useToday} from '../hooks/useNow';
import {useScreenForm} from '../hooks/useScreenForm';
import {settingsApi} from '../services/api/settingsApi';

export default function BookingSettingsScreen() {
  const {t} = useTranslation('settings', {keyPrefix: 'booking'});
  const [opened] = useState(useSalon().settings);
  // Only what she has changed, so that a colleague's change meanwhile stays.
  const form = useScreenForm(settingsInput, opened, settings =>
    settingsApi.update(
      pickBy(settings, (value, key) => !isEqual(value, opened[key])),
    ),
  );
  const {control} = form;
  const autoConfirm = useFormField(control, 'autoConfirm');
  const reminders = useFormField(control, 'reminderOffsetsMin');
  const lastDate = addDays(
    useToday(),
    useWatch({control, name: 'horizonDays'}),
  );

  return (
    <FormScreen title={t('title')} form={form}>
      <Section title={t('confirmation')}>
        <Card compact>
          <RadioList
            label={t('confirmation')}
            options={[
              {value: true, label: t('auto'), hint: t('autoHint')},
              {value: false, label: t('manual'), hint: t('manualHint')},
            ]}
            value={autoConfirm.value}
            onChange={autoConfirm.onChange}
          />
        </Card>
      </Section>
      <Section title={t('reminders')}>
        <Card>
          <ReminderField {...reminders} />
        </Card>
      </Section>
      <Section title={t('limits')} hint={t('limitsHint')}>
        <Card>
          <LimitField
            control={control}
            name="minNoticeMin"
            label={t('notice')}
            usual={USUAL_NOTICES}
            format={min => (min ? formatLeadTime(min) : t('noNotice'))}
          />
          <LimitField
            control={control}
            name="horizonDays"
            label={t('horizon')}
            hint={t('horizonHint', {date: formatDate(lastDate, 'date')})}
            usual={USUAL_HORIZONS}
            format={formatDays}
          />
          <LimitField
            control={control}
            name="cancelDeadlineMin"
            label={t('deadline')}
            hint={t('deadlineHint')}
            usual={USUAL_DEADLINES}
            format={min => (min ? formatLeadTime(min) : t('noDeadline'))}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
