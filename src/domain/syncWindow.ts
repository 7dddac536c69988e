import type {Staff} from './model/staff';
import {addDays, type DateRange, type LocalDate} from './time';

const DAYS_BACK = 42;
const DAYS_AHEAD = 90;

/** The dates whose bookings a device keeps. */
export const windowAround = (today: LocalDate): DateRange => ({
  from: addDays(today, -DAYS_BACK),
  to: addDays(today, DAYS_AHEAD),
});

/** The dates still to fetch. A window only ever moves forward by itself. */
export function missingDates(
  wanted: DateRange,
  held: DateRange | null,
): DateRange | null {
  if (!held || wanted.from < held.from || held.to < wanted.from) return wanted;
  return held.to < wanted.to
    ? {from: addDays(held.to, 1), to: wanted.to}
    : null;
}

/** Equal for as long as the member is shown the same things. */
export const viewOf = ({status, role, permissions, viewVersion}: Staff) =>
  [
    status,
    role,
    permissions.seeAllBookings,
    permissions.manageClients,
    permissions.viewRevenue,
    viewVersion,
  ].join();
