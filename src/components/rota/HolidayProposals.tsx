import {useTranslation} from 'react-i18next';
import {type Holiday, proposedHolidays} from '../../domain/schedule/holidays';
import {useSchedule} from '../../hooks/salon/useSalon';
import {useExceptionDays} from '../../hooks/team/useExceptionDays';
import {useTeam} from '../../hooks/team/useTeam';
import {useAction} from '../../hooks/useAction';
import {useToday} from '../../hooks/useNow';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Section} from '../common/Section';
import {describeDates} from './describe';

function Proposal({holiday}: {holiday: Holiday}) {
  const {t} = useTranslation('rota', {keyPrefix: 'holidays'});
  const closing = useAction(useExceptionDays().closeOn);
  const day = describeDates({from: holiday.date, to: holiday.date}, useToday());
  return (
    <ListRow
      title={t(`names.${holiday.name}`)}
      hint={day}
      trailing={
        <Button
          compact
          variant="secondary"
          tone="info"
          icon="plus"
          label={t('close')}
          aria-label={t('closeOn', {day})}
          loading={closing.isBusy}
          onPress={() => closing.run([holiday])}
        />
      }
    />
  );
}

export function HolidayProposals() {
  const {t} = useTranslation('rota', {keyPrefix: 'holidays'});
  const holidays = proposedHolidays(useToday(), useSchedule(), useTeam());
  const closing = useAction(useExceptionDays().closeOn);
  if (holidays.length === 0) {
    return <Section title={t('title')} hint={t('allSet')} />;
  }
  return (
    <Section title={t('title')} hint={t('hint')}>
      <Card tone="info">
        {holidays.map(holiday => (
          <Proposal key={holiday.date} holiday={holiday} />
        ))}
        {holidays.length > 1 && (
          <Button
            variant="secondary"
            tone="info"
            label={t('closeAll')}
            loading={closing.isBusy}
            onPress={() => closing.run(holidays)}
          />
        )}
      </Card>
    </Section>
  );
}
