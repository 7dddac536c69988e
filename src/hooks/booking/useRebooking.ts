import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {linesFor} from '../../domain/bookings/lines';
import {formatStart} from '../../domain/diary/describe';
import {rebookingOptions, rebookingRange} from '../../domain/diary/rebooking';
import type {Booking} from '../../domain/model/booking';
import {holdOf, occupancyOf} from '../../domain/schedule/occupancy';
import {bookingActions} from '../../store/bookingActions';
import {newId} from '../../utils/newId';
import {showToast} from '../../utils/toast';
import {useSchedule} from '../salon/useSalon';
import {useServices} from '../services/useServices';
import {useColumns} from '../team/useTeam';
import {useAction} from '../useAction';
import {useToday} from '../useNow';
import {withClashWarning} from './clashWarning';
import {useBookings} from './useBookings';

/** The same guest, member and services again, at today's prices. */
export function useRebooking(visit: Booking, onBooked: () => void) {
  const {t} = useTranslation(['booking', 'common']);
  const navigation = useNavigation();
  const [id] = useState(newId);
  const today = useToday();
  const schedule = useSchedule();
  const offered = useServices();
  const dates = rebookingRange(visit.date, today);
  const occupancy = occupancyOf(useBookings(dates).bookings.map(holdOf));

  const {clientId, staffId} = visit;
  const member = useColumns().find(each => each.id === staffId);
  const services = compact(
    visit.services.map(line =>
      offered.find(each => each.id === line.serviceId),
    ),
  );
  const serviceIds = services.map(service => service.id);

  const {run: book, isBusy} = useAction(
    async (start: Pick<Booking, 'date' | 'time'>) => {
      const saved = await withClashWarning(choice =>
        bookingActions.create({
          id,
          clientId,
          staffId,
          serviceIds,
          ...start,
          ...choice,
        }),
      );
      if (!saved) return;
      onBooked();
      showToast({
        text: t('rebook.done', {start: formatStart(start)}),
        action: {
          label: t('common:open'),
          onPress: () => navigation.navigate('BookingDetail', {bookingId: id}),
        },
      });
    },
  );

  return {
    book,
    isBusy,
    /** Null when the member or a service is gone. */
    options:
      member && services.length === visit.services.length
        ? rebookingOptions(
            {...visit, services: linesFor(services, member)},
            {member, schedule, occupancy},
            today,
          )
        : null,
    openForm: () =>
      navigation.navigate('BookingForm', {
        clientId: clientId ?? undefined,
        staffId: member?.id,
        serviceIds: serviceIds.join(),
        date: dates.from,
      }),
  };
}
