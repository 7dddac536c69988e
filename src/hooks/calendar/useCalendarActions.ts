import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import useLatestCallback from 'use-latest-callback';
import type {Column} from '../../domain/calendar/columns';
import type {Landing} from '../../domain/calendar/grid';
import type {Booking} from '../../domain/model/booking';
import type {Absence} from '../../domain/model/schedule';
import type {AbsenceSubject} from '../../domain/schedule/absenceDraft';
import {canManageAbsences} from '../../domain/team/access';
import {takesBookings} from '../../domain/team/members';
import {type Minute, toClockTime} from '../../domain/time';
import {useMe} from '../team/useTeam';
import {useMoveBooking} from './useMoveBooking';

type Place = Pick<Column, 'date' | 'member'>;

export type CalendarActions = ReturnType<typeof useCalendarActions>;

/** What taps and drags on the calendar lead to. */
export function useCalendarActions(edit: (subject: AbsenceSubject) => void) {
  const navigation = useNavigation();
  const me = useMe();
  const move = useLatestCallback(useMoveBooking());

  return useMemo(() => {
    const openBooking = ({id}: Booking) =>
      navigation.navigate('BookingDetail', {bookingId: id});

    function drop({column: {date, member}, booking, from, to}: Landing) {
      const [staffId, time] = [member.id, toClockTime(from)];
      if (!booking) {
        edit({staffId, date, from: time, to: toClockTime(to)});
      } else if (
        booking.date === date &&
        booking.time === time &&
        booking.staffId === staffId
      ) {
        // It was only a slow tap.
        openBooking(booking);
      } else {
        void move(booking, {date, time, staffId});
      }
    }

    return {
      openBooking,
      drop,
      book: ({date, member}: Partial<Place>, start?: Minute) =>
        navigation.navigate('BookingForm', {
          date,
          ...(member && {staffId: member.id}),
          ...(start !== undefined && {time: toClockTime(start)}),
        }),
      canBlock: ({member}: Pick<Place, 'member'>) =>
        takesBookings(member) && canManageAbsences(me, member.id),
      block: ({date, member}: Place) =>
        edit({staffId: member.id, date, kind: 'blocked'}),
      openAbsence: (absence: Absence) => edit({absence}),
    };
  }, [edit, me, move, navigation]);
}
