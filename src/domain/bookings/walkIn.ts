import {sortBy} from 'es-toolkit';
import type {Staff} from '../model/staff';
import type {Clash} from '../schedule/clashes';

/** How a member stands to a visit that is being planned. */
export type Availability = {
  member: Staff;
  clashes: readonly Clash[];
  bookedMin: number;
};

/** The least booked of those who are in, offer the services and are free. */
export const memberForWalkIn = (
  team: readonly Availability[],
  serviceIds: readonly string[],
): Staff | undefined =>
  sortBy(team, [
    ({clashes}) => Number(clashes.some(({reason}) => reason !== 'overlap')),
    ({member}) =>
      serviceIds.filter(id => !member.serviceIds.includes(id)).length,
    ({clashes}) => Number(clashes.length > 0),
    'bookedMin',
  ])[0]?.member;
