import type {Booking, BookingStatus} from '../../src/domain/model/booking';
import {type Instant, toInstant} from '../../src/domain/salonClock';
import {DAY_MS, type Minute, toClockTime} from '../../src/domain/time';
import type {Actor} from './actors';
import type {Visit} from './diary';

type Saved = {bookings: Booking[]};

function stepsTo(status: BookingStatus): BookingStatus[] {
  if (status === 'confirmed') return [];
  return status === 'in_progress' ? ['arrived', status] : [status];
}

/** Books a visit, and takes it as far as it has got by `now`. */
export async function playVisit(
  act: Actor,
  staffId: string,
  {guest, date, from, to, status, payment, formula}: Visit,
  now: Instant,
) {
  const id = `${guest.card.id}-${date}-${from}`;
  const at = (minute: Minute) => Math.min(toInstant(date, minute), now);
  const seen = ({bookings}: Saved) => ({
    id,
    updatedAt: Math.max(...bookings.map(booking => booking.updatedAt)),
  });

  const bookedAt = toInstant(date, from) - 14 * DAY_MS;
  let latest: Saved = await act(bookedAt, 'booking.create', {
    id,
    clientId: guest.card.id,
    serviceIds: guest.serviceIds,
    staffId,
    date,
    time: toClockTime(from),
  });
  for (const step of stepsTo(status)) {
    latest = await act(at(step === 'done' ? to : from), 'booking.setStatus', {
      ...seen(latest),
      status: step,
    });
  }
  if (status === 'done') {
    await act(at(to), 'booking.update', {...seen(latest), payment, formula});
  }
}
