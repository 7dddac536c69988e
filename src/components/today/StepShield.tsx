import type {Booking} from '../../domain/model/booking';
import {useSalonStore} from '../../store/salonStore';
import {TapShield} from '../common/TapShield';

type Props = {visits: readonly Booking[]};

/** Comes up as a card's buttons change, and again as the cards move. */
export function StepShield({visits}: Props) {
  const arrangement = useSalonStore(({bookings}) =>
    visits.flatMap(({id, status}) => [status, bookings.get(id)?.status]).join(),
  );
  return <TapShield arrangement={arrangement} />;
}
