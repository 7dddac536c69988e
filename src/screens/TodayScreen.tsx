import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../components/common/IconButton';
import {Screen} from '../components/common/Screen';
import {SetupChecklist} from '../components/setup/SetupChecklist';
import {ActionDock} from '../components/today/ActionDock';
import {AddGuestButtons} from '../components/today/AddGuestButtons';
import {DayBoard} from '../components/today/DayBoard';
import {DayHead} from '../components/today/DayHead';
import {EmptyDay} from '../components/today/EmptyDay';
import {JustFinishedCard} from '../components/today/JustFinishedCard';
import {MemberChips} from '../components/today/MemberChips';
import {QueueGroup} from '../components/today/QueueGroup';
import {StepShield} from '../components/today/StepShield';
import {greetingName} from '../domain/diary/greeting';
import {formatDate} from '../domain/format';
import type {Booking} from '../domain/model/booking';
import {useDayBookings, useDayQueue} from '../hooks/booking/useDayQueue';
import {useColumns, useMe} from '../hooks/team/useTeam';
import {useLayout} from '../hooks/useLayout';
import {useToday} from '../hooks/useNow';

/** A changed card shows it at once, and the day is put in order just after. */
export default function TodayScreen() {
  return <Day bookings={useDayBookings()} />;
}

const Day = memo(function Day({bookings}: {bookings: readonly Booking[]}) {
  const navigation = useNavigation();
  const {t} = useTranslation(['today', 'common']);
  const me = useMe();
  const today = useToday();
  const columns = useColumns();
  const [chosenId, setChosenId] = useState<string>();
  const staffId = columns.find(({id}) => id === chosenId)?.id;
  const {queue, visitsByMember} = useDayQueue(bookings, staffId);
  const [finishedId, setFinishedId] = useState<string>();
  const finished = bookings.find(({id}) => id === finishedId);
  const isAtTill = finished?.status === 'done';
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
          <StepShield visits={queue.visits} />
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
});

const styles = StyleSheet.create({underTill: {height: 170}});
