import {holdsSlot} from '../../../src/domain/bookings/status';
import {serviceNamesOf} from '../../../src/domain/diary/describe';
import type {Appointment} from '../../../src/domain/guest/guestBooking';
import {placeOf} from '../../../web/booking/document/salonFacts';
import {digest} from '../digest';

/** A later file for the same booking replaces the event of an earlier one. */
export async function calendarFile(
  {booking, salon, member}: Appointment,
  url: string,
) {
  const {ICalCalendar, ICalEventStatus} = await import('ical-generator');
  const {CANCELLED, CONFIRMED, TENTATIVE} = ICalEventStatus;
  const standing = booking.status === 'pending' ? TENTATIVE : CONFIRMED;
  const event = {
    id: digest(salon.id, booking.id),
    sequence: Math.ceil((booking.updatedAt - booking.createdAt) / 1000),
    stamp: new Date(booking.updatedAt),
    start: new Date(booking.start),
    end: new Date(booking.end),
    status: holdsSlot(booking.status) ? standing : CANCELLED,
    summary: `${serviceNamesOf(booking)} – ${salon.name}`,
    location: `${salon.name}, ${placeOf(salon)}`,
    description: `${member.name}\n${url}`,
    url,
  };
  const prodId = {company: 'Szalonka', product: 'Szalonka', language: 'HU'};
  return new ICalCalendar({prodId, events: [event]}).toString();
}
