import {partition, uniq} from 'es-toolkit';

import type {BookingChange} from '../model/booking';
import {refuse} from '../refusal';
import {type Clash, clashesOf} from '../schedule/clashes';
import {busySpans} from '../schedule/footprint';
import type {Rota, Schedule} from '../schedule/hours';
import {type Hold, holdOf, occupancyOf} from '../schedule/occupancy';
import {subtract} from '../schedule/spans';
import {isMoved} from './edit';
import {holdsSlot} from './status';

/** The part of the diary that some changes land in, as it was before them. */
export type Surroundings = {
  members: readonly Rota[];
  schedule: Schedule;
  holds: readonly Hold[];
};

/** What the member chose after a warning. */
export type ClashPolicy = {
  isSeries?: boolean;
  override?: boolean | null;
  skipClashes?: boolean | null;
};

/** Whether a change takes time that the booking did not have. */
export function claimsTime({before, after}: BookingChange) {
  if (!holdsSlot(after.status)) return false;
  if (!before || !holdsSlot(before.status) || isMoved(before, after)) {
    return true;
  }
  // The length of a finished visit is a fact, not a claim.
  return (
    after.status !== 'done' &&
    subtract(busySpans(after), busySpans(before)).length > 0
  );
}

/** The clashes of each change, were all of them made together. */
function clashFinder(changes: readonly BookingChange[], around: Surroundings) {
  const changed = new Set(changes.map(({after}) => after.id));
  const occupancy = occupancyOf([
    ...around.holds.filter(hold => !changed.has(hold.id)),
    ...changes.map(({after}) => holdOf(after)),
  ]);

  return (change: BookingChange): Clash[] => {
    if (!claimsTime(change)) return [];
    const {after} = change;
    const member =
      around.members.find(({id}) => id === after.staffId) ??
      refuse('staff_not_found');
    return clashesOf(after, member, around.schedule, occupancy).filter(
      ({bookingId}) => bookingId !== after.id,
    );
  };
}

/** The changes to make, or a refusal that lists what is in their way. */
export function place(
  changes: readonly BookingChange[],
  around: Surroundings,
  policy: ClashPolicy,
): readonly BookingChange[] {
  const findClashes = clashFinder(changes, around);
  const [clear, clashing] = partition(
    changes,
    change => findClashes(change).length === 0,
  );
  if (clashing.length === 0) return changes;
  // One that stays behind may now be in the way of another, so look again.
  if (policy.skipClashes && clear.length > 0) {
    return place(clear, around, policy);
  }
  if (policy.override) return changes;

  const clashes = clashing.flatMap(findClashes);
  if (policy.isSeries) {
    refuse('series_clash', {
      dates: uniq(clashes.map(({date}) => date)),
      clashes,
    });
  }
  const overlap = clashes.some(({reason}) => reason === 'overlap');
  refuse(overlap ? 'slot_taken' : 'outside_hours', {clashes});
}
