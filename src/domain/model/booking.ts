import {z} from 'zod';

import {instant} from './fields';
import {record} from './record';
import {serviceTerms} from './service';

export const bookingStatus = z.enum([
  'pending',
  'confirmed',
  'arrived',
  'in_progress',
  'done',
  'no_show',
  'cancelled',
  'declined',
]);

export const payment = z.enum(['cash', 'card', 'transfer']);

const bookingLine = serviceTerms.extend({
  serviceId: z.string(),
  nameSnapshot: z.string(),
  position: z.number(),
});

const actor = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('member'), staffId: z.string()}),
  z.object({kind: z.enum(['guest', 'system'])}),
]);

const historyEntry = z.object({
  at: instant,
  by: actor,
  event: z.enum(['created', 'status', 'undone', 'moved', 'edited']),
  /** The status once it had happened. */
  status: bookingStatus,
  movedFrom: z
    .object({date: z.string(), time: z.string(), staffId: z.string()})
    .optional(),
});

export const booking = record.extend({
  salonId: z.string(),
  clientId: z.string().nullable(),
  /** For members who may see the booking but not the card. */
  clientName: z.string().nullable(),
  clientDeleted: z.boolean(),
  walkInName: z.string().nullable(),
  /** Rises when its guest or her number changes, which voids the old links. */
  guestVersion: z.number(),
  staffId: z.string(),
  date: z.string(),
  time: z.string(),
  /** ISO instants, derived from the date, the time and the lines. */
  start: z.string(),
  end: z.string(),
  services: z.array(bookingLine),
  totalDurationMin: z.number(),
  totalPriceHuf: z.number(),
  status: bookingStatus,
  /** Where undoing the last step leads. */
  previousStatus: bookingStatus.nullable(),
  /** Why it was cancelled or declined. */
  reason: z.string(),
  source: z.enum(['staff', 'walkin', 'online']),
  seriesId: z.string().nullable(),
  note: z.string(),
  formula: z.string(),
  payment: payment.nullable(),
  /** Whether the guest gets texts about it. */
  notify: z.boolean(),
  history: z.array(historyEntry),
  /** Digests of the requests that made and last changed it, to know a retry. */
  createdByRequest: z.string(),
  changedByRequest: z.string(),
  createdAt: instant,
});

export type BookingStatus = z.infer<typeof bookingStatus>;
export type Payment = z.infer<typeof payment>;
export type BookingLine = z.infer<typeof bookingLine>;
export type HistoryEntry = z.infer<typeof historyEntry>;
export type Booking = z.infer<typeof booking>;

/** Who acts, and when. */
export type Act = Pick<HistoryEntry, 'at' | 'by'>;

/** The unit of every write: `before` is null for a new booking. */
export type BookingChange = {before: Booking | null; after: Booking};
