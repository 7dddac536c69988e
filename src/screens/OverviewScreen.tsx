import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../components/common/Screen';
import {Awaited} from '../components/overview/Awaited';
import {Glance} from '../components/overview/Glance';
import {PeriodPicker} from '../components/overview/PeriodPicker';
import {PeriodReport} from '../components/overview/PeriodReport';
import {periodAround, type PeriodKind} from '../domain/overview/periods';
import {isWithin, type LocalDate} from '../domain/time';
import {useOverview} from '../hooks/overview/useOverview';
import {useCan} from '../hooks/team/useTeam';
import {useToday} from '../hooks/useNow';

export default function OverviewScreen() {
  const {t} = useTranslation('overview');
  const seesAll = useCan('seeAllBookings');
  const today = useToday();
  const [kind, setKind] = useState<PeriodKind>('week');
  const [date, setDate] = useState<LocalDate | null>(null);
  const range = periodAround[kind](date ?? today);
  const week = useOverview(periodAround.week(today));
  const period = useOverview(range);

  // The current period follows today, across midnight and a change of kind.
  const stepTo = (day: LocalDate | null) =>
    setDate(day && !isWithin(today, periodAround[kind](day)) ? day : null);

  return (
    <Screen
      title={t('title')}
      subtitle={seesAll ? undefined : t('ownOnly')}
      width="wide">
      {week.data ? (
        <>
          <Glance week={week.data} />
          <PeriodPicker
            kind={kind}
            range={range}
            onKind={setKind}
            onDate={stepTo}
          />
          {period.data ? (
            <PeriodReport overview={period.data} />
          ) : (
            <Awaited failure={period.failure} retry={period.retry} />
          )}
        </>
      ) : (
        <Awaited failure={week.failure} retry={week.retry} />
      )}
    </Screen>
  );
}
