import {sortBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../components/common/Banner';
import {Button} from '../components/common/Button';
import {Fab} from '../components/common/Fab';
import {LoadFailure} from '../components/common/LoadFailure';
import {Screen} from '../components/common/Screen';
import {Text} from '../components/common/Text';
import {AbsenceSheet} from '../components/rota/AbsenceSheet';
import {AffectedBanner} from '../components/rota/AffectedBanner';
import {ComingAbsences} from '../components/rota/ComingAbsences';
import {describeDates, describeRun} from '../components/rota/describe';
import {MemberWeek} from '../components/rota/MemberWeek';
import {WeekHeader} from '../components/rota/WeekHeader';
import {exceptionRuns} from '../domain/schedule/exceptionRuns';
import {holdOf, occupancyOf} from '../domain/schedule/occupancy';
import {canManageAbsences} from '../domain/team/access';
import {isWithin, weekAround} from '../domain/time';
import {useBookings} from '../hooks/booking/useBookings';
import {useSchedule} from '../hooks/salon/useSalon';
import {useColumns, useMe, useTeam} from '../hooks/team/useTeam';
import {useToday} from '../hooks/useNow';
import type {ScreenProps} from '../navigation/routes';

export default function RotaScreen({navigation}: ScreenProps<'Rota'>) {
  const {t} = useTranslation('rota');
  const today = useToday();
  const me = useMe();
  const team = sortBy(useTeam(), [({id}) => id !== me.id]);
  const columns = useColumns();
  const [week, setWeek] = useState(() => weekAround(today));
  const [isAdding, setAdding] = useState(false);
  const {bookings, isLoading, failure, retry} = useBookings(week);
  const exceptions = exceptionRuns(
    useSchedule().exceptionDays.filter(({date}) => isWithin(date, week)),
  );
  const isThisWeek = isWithin(today, week);
  const occupancy =
    isLoading || failure ? undefined : occupancyOf(bookings.map(holdOf));

  return (
    <Screen
      title={t('title')}
      width="wide"
      onBack={navigation.goBack}
      actions={
        !isThisWeek && (
          <Button
            variant="quiet"
            label={t('week.current')}
            onPress={() => setWeek(weekAround(today))}
          />
        )
      }
      toolbar={<WeekHeader week={week} onChange={setWeek} />}
      fab={<Fab label={t('absence.add')} onPress={() => setAdding(true)} />}>
      <AffectedBanner />
      <LoadFailure
        title={t('week.bookingsUnknown')}
        failure={failure}
        retry={retry}
      />
      {exceptions.map(run => (
        <Banner
          key={run.date}
          icon="calendar-star"
          title={describeRun(run)}
          text={describeDates({from: run.date, to: run.toDate}, today)}
        />
      ))}
      {team.map(member => (
        <MemberWeek
          key={member.id}
          member={member}
          week={week}
          occupancy={columns.includes(member) ? occupancy : undefined}
        />
      ))}
      <Text variant="hint" tone="muted">
        {t('week.legend')}
      </Text>
      <ComingAbsences
        members={team.filter(({id}) => canManageAbsences(me, id))}
      />
      {isAdding && (
        <AbsenceSheet
          staffId={me.id}
          date={isThisWeek ? today : week.from}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
