import {useTranslation} from 'react-i18next';
import {FormScreen} from '../components/common/FormScreen';
import {SettingsRow} from '../components/common/SettingsRow';
import {Text} from '../components/common/Text';
import {useFormField} from '../components/common/useFormField';
import {OpeningHoursGrid} from '../components/salon/OpeningHoursGrid';
import {salonOperations} from '../domain/operations/salon';
import {useSalon} from '../hooks/salon/useSalon';
import {useScheduleChange} from '../hooks/team/useScheduleChange';
import {useCan, useTeam} from '../hooks/team/useTeam';
import {useScreenForm} from '../hooks/useScreenForm';
import type {ScreenProps} from '../navigation/routes';
import {salonApi} from '../services/api/salonApi';

export default function OpeningHoursScreen({
  navigation,
}: ScreenProps<'OpeningHours'>) {
  const {t} = useTranslation('salon');
  const isSolo = useTeam().length === 1;
  const recordsExceptions = useCan('recordExceptionDays');
  const form = useScreenForm(
    salonOperations['salon.setHours'].input,
    {hours: useSalon().hours},
    salonApi.setHours,
    useScheduleChange(),
  );
  const hours = useFormField(form.control, 'hours');

  return (
    <FormScreen title={t('hours.title')} form={form}>
      <Text tone="muted">{t(isSolo ? 'hours.soloHint' : 'hours.hint')}</Text>
      <OpeningHoursGrid {...hours} />
      {recordsExceptions && (
        <SettingsRow
          icon="calendar-star"
          tone="warning"
          title={t('hours.exceptions')}
          hint={t('hours.exceptionsHint')}
          onPress={() => navigation.navigate('ExceptionDays')}
        />
      )}
    </FormScreen>
  );
}
