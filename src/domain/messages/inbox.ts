import {orderBy} from 'es-toolkit';

import type {Booking, BookingChange} from '../model/booking';
import type {InboxItem} from '../model/inbox';
import type {Staff} from '../model/staff';
import {can} from '../permissions';
import type {Instant} from '../salonClock';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../time';

export const INBOX_KEPT_MS = 30 * DAY_MS;

/** How long an urgent item may stay unread before it goes by e-mail or SMS. */
export const ALERT_AFTER_MS = 10 * MINUTE_MS;

const SOON_MS = 48 * HOUR_MS;

/** A request, or a change to the next two days. */
export const isUrgent = ({before, after}: BookingChange, now: Instant) =>
  after.status === 'pending' ||
  [before, after].some(each => each && Date.parse(each.start) <= now + SOON_MS);

/** Those who run the salon also hear of requests, and of whoever cannot. */
export function recipientsOf(booking: Booking, team: readonly Staff[]) {
  const signedUp = team.filter(member => member.userId);
  const booked = signedUp.find(({id}) => id === booking.staffId);
  const needsLead = !booked || booking.status === 'pending';
  return signedUp.filter(
    member =>
      member === booked ||
      (needsLead && can(member, 'manageTeam') && can(member, 'seeAllBookings')),
  );
}

/** Not once the time has passed, or a colleague has answered the request. */
export const stillNeedsAlert = (
  item: InboxItem,
  booking: Booking,
  now: Instant,
) =>
  !item.read &&
  Date.parse(booking.start) > now &&
  (item.kind !== 'new_request' || booking.status === 'pending');

/** Newest first. A device is not told when the database purges the old. */
export const currentItems = (items: Iterable<InboxItem>, now: Instant) =>
  orderBy(
    [...items].filter(({createdAt}) => createdAt + INBOX_KEPT_MS > now),
    ['createdAt'],
    ['desc'],
  );
