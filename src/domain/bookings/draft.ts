import {isEqual, pickBy} from 'es-toolkit';
import {z} from 'zod';
import {whyUnreachable} from '../messages/delivery';
import type {Booking} from '../model/booking';
import type {Client} from '../model/client';
import {bookingOperations} from '../operations/bookings';
import type {ClockTime} from '../time';
import type {LineAdjustment} from './lines';
import type {RecurrenceRule} from './recurrence';

/** A booking as its form holds it, complete or not. */
export type BookingDraft = Pick<
  Booking,
  'id' | 'clientId' | 'staffId' | 'date' | 'note' | 'notify'
> & {
  /** Needs no card. */
  walkIn: boolean;
  walkInName: string;
  serviceIds: string[];
  adjustments: LineAdjustment[];
  time: ClockTime | null;
  recurrence: RecurrenceRule | null;
};

type Start = Pick<BookingDraft, 'id' | 'staffId' | 'date'>;

export const newDraft = (
  start: Start & Partial<BookingDraft>,
): BookingDraft => ({
  clientId: null,
  walkIn: false,
  walkInName: '',
  serviceIds: [],
  adjustments: [],
  time: null,
  note: '',
  notify: true,
  recurrence: null,
  ...start,
});

export const draftOf = (booking: Booking) =>
  newDraft({
    id: booking.id,
    clientId: booking.clientId,
    walkIn: booking.clientId === null,
    walkInName: booking.walkInName ?? '',
    staffId: booking.staffId,
    serviceIds: booking.services.map(({serviceId}) => serviceId),
    date: booking.date,
    time: booking.time,
    note: booking.note,
    notify: booking.notify,
  });

const walkInNameOf = ({clientId, walkInName}: BookingDraft) =>
  clientId ? null : walkInName.trim() || null;

/** A new booking and an edited one must pass the same checks. */
export const checkedDraft = z.preprocess(
  (draft: BookingDraft) => ({
    ...draft,
    walkInName: walkInNameOf(draft),
    // A wrong type would stop the checks early, and hide what else is missing.
    time: draft.time ?? '',
  }),
  bookingOperations['booking.create'].input,
);

/** The fields in which `draft` differs from what it started as. */
export const changedFields = (start: BookingDraft, draft: BookingDraft) =>
  pickBy(draft, (value, field) => !isEqual(value, start[field]));

/** Only what changed, so that the rest of a series keeps its own details. */
export function updateFor(opened: Booking, draft: BookingDraft) {
  const changed = changedFields(draftOf(opened), draft);
  return {
    ...changed,
    id: opened.id,
    updatedAt: opened.updatedAt,
    clientId: changed.clientId ?? undefined,
    time: changed.time ?? undefined,
    walkInName: 'walkInName' in changed ? walkInNameOf(draft) : undefined,
  };
}

/** Adds to what was already agreed for that service. */
export function withAdjustment(
  adjustments: readonly LineAdjustment[],
  change: LineAdjustment,
): LineAdjustment[] {
  const earlier = adjustments.find(each => each.serviceId === change.serviceId);
  return [
    ...adjustments.filter(each => each !== earlier),
    {...earlier, ...change},
  ];
}

/** Whether a text could reach the guest, or why not. */
export function textingOf(
  client: Client | undefined,
): 'possible' | 'noMobile' | 'optedOut' {
  const obstacle = client && whyUnreachable(client);
  if (!obstacle) return 'possible';
  return obstacle === 'opted_out' ? 'optedOut' : 'noMobile';
}
