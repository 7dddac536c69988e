import {useNavigation} from '@react-navigation/native';
import {type Figure, STATUSES_BEHIND} from '../../domain/overview/tally';
import type {DateRange} from '../../domain/time';
import type {SalonRoutes} from '../../navigation/routes';

/** Opens the list of the bookings that make up a figure of these dates. */
export function useBookingsBehind({from, to}: DateRange) {
  const navigation = useNavigation();
  return (figure: Figure, narrowed?: SalonRoutes['BookingList']) =>
    navigation.navigate('BookingList', {
      from,
      to,
      statuses: STATUSES_BEHIND[figure].join(),
      ...narrowed,
    });
}
