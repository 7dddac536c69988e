import {z} from 'zod';

import {type Booking, bookingStatus, payment} from '../model/booking';
import {
  clockTime,
  durationMin,
  id,
  instant,
  isDistinct,
  localDate,
  name,
  newId,
  paragraph,
  priceHuf,
  line,
} from '../model/fields';
import {because} from '../refusal';
import {returns, type StaffOperations} from './operation';

const MAX_LINES = 10;

export const serviceIdsInput = z
  .array(id)
  .min(1, because('no_services'))
  .max(MAX_LINES)
  .refine(isDistinct, because('repeated'));

const flag = z.boolean().nullish();
const note = paragraph(1000);

const adjustments = z
  .array(
    z.strictObject({
      serviceId: id,
      priceHuf: priceHuf.optional(),
      durationMin: durationMin.optional(),
    }),
  )
  .max(MAX_LINES);

const recurrence = z
  .strictObject({
    intervalWeeks: z.int().min(1).max(52),
    until: localDate.nullish(),
    count: z.int().min(1).max(1000).nullish(),
  })
  .refine(rule => rule.until ?? rule.count, because('series_needs_end'));

const newBookingInput = z
  .strictObject({
    id: newId,
    clientId: id.nullish(),
    walkIn: flag,
    walkInName: name.nullish(),
    staffId: id,
    serviceIds: serviceIdsInput,
    adjustments: adjustments.optional(),
    date: localDate,
    time: clockTime,
    note: note.default(''),
    notify: z.boolean().default(true),
    recurrence: recurrence.nullish(),
    override: flag,
    skipClashes: flag,
  })
  .refine(
    input => input.clientId ?? input.walkIn,
    because('client_required', 'clientId'),
  )
  .refine(
    input => !(input.walkIn && input.recurrence),
    because('walk_in_series', 'recurrence'),
  )
  .refine(
    input => (input.recurrence?.until ?? input.date) >= input.date,
    because('series_ends_early', 'recurrence'),
  );

/** The booking as the caller last saw it. */
const seenBooking = z.strictObject({id, updatedAt: instant});

const seriesChange = seenBooking.extend({
  following: flag,
  /** The guest already knows, and needs no text about this change. */
  quiet: flag,
});

const editableFields = z.object({
  clientId: id,
  walkInName: name.nullable(),
  staffId: id,
  serviceIds: serviceIdsInput,
  adjustments,
  date: localDate,
  time: clockTime,
  note,
  formula: paragraph(1000),
  payment: payment.nullable(),
  notify: z.boolean(),
});

const result = returns<{bookings: Booking[]}>();

export const bookingOperations = {
  'booking.create': {
    access: 'work',
    input: newBookingInput,
    result: returns<{bookings: Booking[]; truncated: boolean}>(),
  },
  'booking.update': {
    access: 'work',
    input: seriesChange.extend({
      ...editableFields.partial().shape,
      override: flag,
      skipClashes: flag,
    }),
    result,
  },
  'booking.setStatus': {
    access: 'work',
    input: seriesChange.extend({
      status: bookingStatus,
      reason: line(200).optional(),
    }),
    result,
  },
  'booking.undo': {
    access: 'work',
    input: seenBooking.extend({override: flag}),
    result,
  },
} satisfies StaffOperations;
