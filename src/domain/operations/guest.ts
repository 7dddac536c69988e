import {z} from 'zod';

import type {FreeTimes} from '../guest/freeTimes';
import type {GuestBooking} from '../guest/guestBooking';
import type {Menu} from '../guest/menu';
import type {Booking} from '../model/booking';
import {clockTime, id, localDate, name, newId} from '../model/fields';
import {because} from '../refusal';
import {slugInput} from '../slug';
import {serviceIdsInput} from './bookings';
import {type Operation, returns} from './operation';

/** The secret that ends the address of a booking's own page. */
export const linkInput = z
  .string()
  .regex(/^[\w-]{16}$/, because('link_not_found'));

const salon = z.strictObject({slug: slugInput});
/** Without a `staffId`, anyone will do. */
const visit = salon.extend({
  serviceIds: serviceIdsInput,
  staffId: id.nullish(),
});
const linked = z.strictObject({link: linkInput});

const range = {from: localDate, to: localDate};
const start = {date: localDate, time: clockTime};

type Booked = Pick<Booking, 'status' | 'staffId'> & {
  link: string;
  booking: GuestBooking;
};

/** What the booking page can ask, with no account. */
export const guestOperations = {
  'menu.get': {input: salon, result: returns<Menu>()},
  'slots.list': {input: visit.extend(range), result: returns<FreeTimes>()},
  'booking.create': {
    input: visit.extend({
      ...start,
      token: z.string().max(1000),
      id: newId,
      fullName: name,
      smsOptIn: z.boolean().nullish(),
      /** The most that the page said the visit would cost. */
      maxPriceHuf: z.int().min(0).nullish(),
    }),
    result: returns<Booked>(),
  },
  'booking.get': {input: linked, result: returns<GuestBooking>()},
  'booking.slots': {input: linked.extend(range), result: returns<FreeTimes>()},
  'booking.move': {
    input: linked.extend(start),
    result: returns<GuestBooking>(),
  },
  'booking.cancel': {input: linked, result: returns<GuestBooking>()},
} satisfies Record<string, Operation>;

type Table = typeof guestOperations;

export type GuestOp = keyof Table;
export type GuestInput<Op extends GuestOp> = z.output<Table[Op]['input']>;
export type GuestResult<Op extends GuestOp> = z.output<Table[Op]['result']>;
