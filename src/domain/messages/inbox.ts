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

const hasInbox = ({userId, status}: Staff) => !!userId && status !== 'removed';

const isLead = (member: Staff) =>
  can(member, 'manageTeam') && can(member, 'seeAllBookings');

/** Those who run the salon also hear of requests, and of whoever cannot. */
export const needsLeads = (booking: Booking, booked: Staff) =>
  booking.status === 'pending' || !hasInbox(booked);

export const withLeads = (booked: Staff, team: readonly Staff[]) =>
  team.filter(
    member => hasInbox(member) && (member.id === booked.id || isLead(member)),
  );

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
