import {pick} from 'es-toolkit';

import {edited} from '../bookings/edit';
import type {Act, Booking} from '../model/booking';
import type {BookingSettings, Salon} from '../model/salon';
import type {Service} from '../model/service';
import type {Staff} from '../model/staff';
import {type Instant, type LocalTime, toLocal} from '../salonClock';
import {MINUTE_MS} from '../time';
import type {Slot} from './freeTimes';
import {offersOnline} from './menu';

/** A booking with the records that it refers to. */
export type Appointment = {
  booking: Booking;
  salon: Salon;
  member: Staff;
  services: readonly Service[];
};

/** What a booking's link shows. Links get forwarded, so it names no guest. */
export type GuestBooking = Pick<
  Booking,
  'status' | 'date' | 'time' | 'totalDurationMin' | 'totalPriceHuf'
> & {
  serviceNames: string[];
  staffName: string;
  priceFrom: boolean;
  /** Null once she can no longer move or cancel it. */
  changeableUntil: LocalTime | null;
  movable: boolean;
};

/** Each move costs the salon a text, and tells its members. */
const MAX_GUEST_MOVES = 5;

export const guestAct = (at: Instant): Act => ({at, by: {kind: 'guest'}});

export const onlineStatus = ({autoConfirm}: BookingSettings) =>
  autoConfirm ? 'confirmed' : 'pending';

const deadlineOf = ({booking, salon}: Appointment) =>
  Date.parse(booking.start) - salon.settings.cancelDeadlineMin * MINUTE_MS;

export const isChangeable = (appointment: Appointment, now: Instant) =>
  ['pending', 'confirmed'].includes(appointment.booking.status) &&
  now < deadlineOf(appointment);

export const isMovable = ({booking, member, services}: Appointment) =>
  offersOnline(member, services) &&
  booking.history.filter(
    ({event, by}) => event === 'moved' && by.kind === 'guest',
  ).length < MAX_GUEST_MOVES;

export function guestView(
  appointment: Appointment,
  now: Instant,
): GuestBooking {
  const {booking, member, services} = appointment;
  const changeable = isChangeable(appointment, now);
  return {
    ...pick(booking, [
      'status',
      'date',
      'time',
      'totalDurationMin',
      'totalPriceHuf',
    ]),
    serviceNames: booking.services.map(line => line.nameSnapshot),
    staffName: member.name,
    priceFrom: services.some(service => service.priceFrom),
    changeableUntil: changeable ? toLocal(deadlineOf(appointment)) : null,
    movable: changeable && isMovable(appointment),
  };
}

/** The new time needs the salon's word just as a new booking would. */
export const movedByGuest = (
  {booking, salon}: Appointment,
  {date, time}: Slot,
  now: Instant,
) =>
  edited(
    {...booking, status: onlineStatus(salon.settings), previousStatus: null},
    {date, time},
    guestAct(now),
  );
