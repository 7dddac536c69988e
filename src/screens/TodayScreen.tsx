import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../components/common/IconButton';
import {Screen} from '../components/common/Screen';
import {TapShield} from '../components/common/TapShield';
import {SetupChecklist} from '../components/setup/SetupChecklist';
import {ActionDock} from '../components/today/ActionDock';
import {AddGuestButtons} from '../components/today/AddGuestButtons';
import {DayBoard} from '../components/today/DayBoard';
import {DayHead} from '../components/today/DayHead';
import {EmptyDay} from '../components/today/EmptyDay';
import {JustFinishedCard} from '../components/today/JustFinishedCard';
import {MemberChips} from '../components/today/MemberChips';
import {QueueGroup} from '../components/today/QueueGroup';
import {greetingName} from '../domain/diary/greeting';
import {formatDate} from '../domain/format';
import {useBooking} from '../hooks/booking/useBookings';
import {useDayQueue} from '../hooks/booking/useDayQueue';
import {useColumns, useMe} from '../hooks/team/useTeam';
import {useLayout} from '../hooks/useLayout';
import {useToday} from '../hooks/useNow';
import type {TabScreenProps} from '../navigation/routes';

export default function TodayScreen({navigation}: TabScreenProps<'Today'>) {
  const {t} = useTranslation(['today', 'common']);
  const me = useMe();
  const today = useToday();
  const columns = useColumns();
  const [chosenId, setChosenId] = useState<string>();
  const staffId = columns.find(({id}) => id === chosenId)?.id;
  const {queue, visitsByMember} = useDayQueue(staffId);
  const [finishedId, setFinishedId] = useState<string>();
  const {booking: finished} = useBooking(finishedId);
  const isAtTill = finished?.status === 'done' && finished.date === today;
  const isCrowded = !useLayout().isDesk && isAtTill;
  const addButtons = <AddGuestButtons staffId={staffId} />;
  const hasVisits = queue.visits.length > 0;

  return (
    <Screen
      title={t('greeting', {name: greetingName(me.name)})}
      subtitle={formatDate(today)}
      width={hasVisits ? 'wide' : 'readable'}
      actions={
        <IconButton
          icon="text-search"
          label={t('common:bookingList')}
          onPress={() => navigation.navigate('BookingList')}
        />
      }
      toolbar={
        columns.length > 1 && (
          <MemberChips
            value={staffId}
            counts={visitsByMember}
            onChange={setChosenId}
          />
        )
      }
      fab={
        <>
          <ActionDock>
            {isAtTill && (
              <JustFinishedCard
                booking={finished}
                onClose={() => setFinishedId(undefined)}
              />
            )}
            {!isCrowded && addButtons}
          </ActionDock>
          <TapShield
            arrangement={queue.visits.map(({status}) => status).join()}
          />
        </>
      }>
      <DayHead queue={queue} />
      {hasVisits && <DayBoard queue={queue} onFinished={setFinishedId} />}
      <SetupChecklist />
      {!hasVisits && <EmptyDay staffId={staffId} />}
      <QueueGroup title={t('group.dropped')} bookings={queue.dropped} />
      {isCrowded && addButtons}
      {isAtTill && <View style={styles.underTill} />}
    </Screen>
  );
}

const styles = StyleSheet.create({underTill: {height: 170}});
