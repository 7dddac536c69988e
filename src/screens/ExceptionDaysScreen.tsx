import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/common/Button';
import {Screen} from '../components/common/Screen';
import {Section} from '../components/common/Section';
import {SettingsRow} from '../components/common/SettingsRow';
import {AffectedBanner} from '../components/rota/AffectedBanner';
import {describeDates, describeRun} from '../components/rota/describe';
import {ExceptionSheet} from '../components/rota/ExceptionSheet';
import {HolidayProposals} from '../components/rota/HolidayProposals';
import {
  type ExceptionRun,
  exceptionRuns,
} from '../domain/schedule/exceptionRuns';
import {useSchedule} from '../hooks/salon/useSalon';
import {useToday} from '../hooks/useNow';
import type {ScreenProps} from '../navigation/routes';

export default function ExceptionDaysScreen({
  navigation,
}: ScreenProps<'ExceptionDays'>) {
  const {t} = useTranslation('rota', {keyPrefix: 'exceptions'});
  const today = useToday();
  const [sheet, setSheet] = useState<{run?: ExceptionRun}>();
  const runs = exceptionRuns(
    useSchedule().exceptionDays.filter(({date}) => date >= today),
  );

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      footer={
        <Button icon="plus" label={t('add')} onPress={() => setSheet({})} />
      }>
      <AffectedBanner />
      <Section
        title={t('coming')}
        hint={runs.length === 0 ? t('noneComing') : undefined}>
        {runs.map(run => (
          <SettingsRow
            key={run.date}
            icon={run.closed ? 'lock-outline' : 'clock-edit-outline'}
            tone={run.closed ? 'neutral' : 'violet'}
            title={describeDates({from: run.date, to: run.toDate}, today)}
            hint={describeRun(run)}
            onPress={() => setSheet({run})}
          />
        ))}
      </Section>
      <HolidayProposals />
      {sheet && (
        <ExceptionSheet {...sheet} onClose={() => setSheet(undefined)} />
      )}
    </Screen>
  );
}
